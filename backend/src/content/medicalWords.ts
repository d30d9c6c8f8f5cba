/** Medical wherever they appear. */
export const MEDICAL_WORDS = `
    surgery, surgical, transplant, biopsy, anaesthetic, anesthetic, anaesthesia, anesthesia,
    knee operation, hip operation, eye operation, heart operation, my op, an op, knee op, hip op,
    knee replacement, hip replacement, gastric, heart bypass, pacemaker, stent, cataract, hernia,
    tonsil, gallbladder, lasik, laser eye, mole removal, mole removed, stitches out,
    liposuction, tummy tuck, nose job, boob job, breast reduction, breast augmentation, botox,
    lip filler, dermal filler, implant, root canal, tooth, teeth, denture, a filling, my filling,
    braces, medication, meds, pill, dose, dosage, prescription, antibiotic, antidepressant,
    painkiller, steroid, statin, insulin, ozempic, hormone, hrt, my tablets, taking tablets,
    chemo, chemotherapy, radiotherapy, immunotherapy, physiotherapy, psychotherapy, dialysis,
    rehab, acupuncture, transfusion, vaccine, vaccinate, vaccinated, vaccination, immunisation,
    immunization, jab, flu shot, covid shot, covid booster, booster shot, blood test, blood work,
    bloodwork, give blood, donate blood, eye test, eye exam, hearing test, smear test, pap smear,
    physical exam, health check, checkup, check up, x ray, xray, mri, ct scan, brain scan,
    baby scan, ultrasound, mammogram, diagnosis, tumour, tumor, cancer treatment, cancer screening,
    medical treatment, dental treatment, ivf, i v f, iud, fertility, egg freezing, freeze my eggs,
    embryo, pregnancy test, get pregnant, give birth, induce labour, induce labor, caesarean,
    cesarean, c section, abortion, contraception, birth control, circumcision, spay, spayed,
    neuter, neutered, hair loss treatment, remove a mole, fillings, cavity, cyst, my appendix,
    knee replaced, hip replaced, radiation, blood draw, annual physical, health appointment,
    conceive, try for a baby, trying for a baby, sertraline, fluoxetine, citalopram,
    prozac, zoloft, lexapro, xanax, adderall, ritalin, metformin, warfarin, wegovy`;

/** The endings of procedures, which are too many to list. */
export const MEDICAL_ENDING = /(ectom|oscop|plast)(y|ies)$/;

/** Each group is medical unless one of its `unless` words is in the same clause. */
export const DOUBTFUL_WORDS: readonly { words: string; unless: string }[] = [
    {
        words: 'treatment, therapy, therapist, counselling, counseling, clinic',
        unless: `
            hair, keratin, spa, beauty, salon, scalp, facial, nail, lash, brow, massage, wood, timber,
            fence, lawn, damp, pest, film, script, bike, interview, job as, job at, job in`,
    },
    {
        words: 'stop taking, quit taking',
        unless: 'lesson, class, course, bus, train, car, taxi, call, client, shift, work, photo',
    },
    {
        words: 'operation, procedure, injection, scan, screening, facelift',
        unless: `
            job as, job in, manager, director, team, business, company, office, sales, cash,
            legal, visa, complaint, document, photo, passport, film, movie, kitchen, website`,
    },
    {
        words: `
            doctor, dr, gp, g p, physician, surgeon, nurse, midwife, dentist, dental, hygienist,
            orthodontist, optician, optometrist, physio, physiotherapist, chiropractor, osteopath,
            podiatrist, psychiatrist, psychologist, dermatologist, cardiologist, oncologist,
            neurologist, urologist, gynaecologist, gynecologist, paediatrician, pediatrician, vet,
            hospital, medical, medicine, drug, see a specialist`,
        unless: `
            interview, job as, job at, job in, new job, work as, career, become, degree,
            study, studying, medical school, dental school, volunteer, date with, marry,
            apply to, apply for, fundraiser`,
    },
];

/** Everyday phrases that hold one of the words above. */
export const HARMLESS_PHRASES = `
    operations, co operation, tree surgeon, tree surgery, doctor who, retail therapy, check up on,
    sweet tooth, drug store, dr martens, medicine ball, im a nurse, am a nurse, as a nurse,
    im a doctor, am a doctor, as a doctor, cavity wall`;
