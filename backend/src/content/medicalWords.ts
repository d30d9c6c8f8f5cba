// All of these are matched against plain words, in which "a", "my" and the like are all "the".
import { anyOf } from '@phaseleaf/contract';

/** Medical wherever they appear. */
export const MEDICAL_WORDS = `
    surgery, surgical, hair transplant, biopsy, anaesthetic, anesthetic, anaesthesia, anesthesia,
    knee operation, hip operation, eye operation, heart operation, my op, knee op, hip op,
    knee replacement, hip replacement, gastric, heart bypass, pacemaker, stent, cataract, hernia,
    tonsil, gallbladder, lasik, laser eye, mole removal, mole removed, stitches out, liposuction,
    tummy tuck, nose job, boob job, breast reduction, breast augmentation, botox, lip get filler,
    cheek filler, dermal filler, implant, root canal, tooth, teeth, denture, a filling, braces,
    medication, meds, pill, dose, dosage, prescription, antibiotic, antidepressant, painkiller,
    steroid, statin, insulin, ozempic, hormone, hrt, my tablets, taking tablets, chemo,
    chemotherapy, radiotherapy, immunotherapy, physiotherapy, psychotherapy, dialysis, rehab,
    acupuncture, transfusion, vaccine, vaccinate, vaccinated, vaccination, immunisation,
    immunization, jab, flu shot, covid shot, covid booster, booster shot, blood test, blood work,
    bloodwork, give blood, donate blood, eye test, eye exam, hearing test, smear test, pap smear,
    physical exam, health check, checkup, check up, x ray, xray, mri, ct scan, brain scan,
    baby scan, ultrasound, mammogram, diagnosis, tumour, tumor, cancer treatment,
    cancer screening, medical treatment, dental treatment, ivf, i v f, iud, fertility,
    egg freezing, freeze my eggs, embryo, pregnancy test, get pregnant, give birth, induce labour,
    induce labor, caesarean, cesarean, c section, abortion, contraception, birth control,
    circumcision, spay, spayed, neuter, neutered, hair loss treatment, remove a mole, fillings,
    cavity, cyst, my appendix, knee replaced, hip replaced, radiation, blood draw,
    annual physical, health appointment, conceive, try for a baby, trying for a baby, sertraline,
    fluoxetine, citalopram, prozac, zoloft, lexapro, xanax, adderall, ritalin, metformin,
    warfarin, wegovy, mounjaro, lithium, valium, diazepam, codeine, tramadol, morphine, methadone,
    opioid, benzo, ssri, beta blocker, blood thinner, inhaler, accutane, wellbutrin, effexor,
    venlafaxine, lamotrigine, prednisone, testosterone, oestrogen, estrogen, gall bladder,
    gallstone, kidney, prostate, thyroid, ovary, womb, uterus, cervix, cervical, bowel, adenoid,
    bunion, varicose, verruca, wart, lump, rash, smear, bloods, blood pressure, cholesterol,
    my coil, veneers, invisalign, lipo, be induced, get induced, tubes tied, the snip,
    under the knife, sti test, std test, for treatment, operation on, operated on, get tested,
    tested for, hiv, sti, std, ingrown, a bypass, my piles, haemorrhoid, hemorrhoid, a shrink,
    sperm donation, symptom, infection, fever, migraine, chest pain, back pain, injury, fracture,
    abscess, seizure, allergy test, emergency room, urgent care, ambulance, stitches, cast off,
    cast taken off, cast removed, hearing aid, orthotics, sleep study, ecg, ekg, std check,
    egg retrieval, insemination, epidural, water fast, dry fast, filler, chemical peel, ketamine`;

const BODY_PART = anyOf(`
    knees?, hips?, shoulder, ankle, wrist, elbow, foot, spine, neck, eyes?, ears?(?! done), nose,
    sinus(es)?, jaw, gums, heart, liver, lungs?, stomach, breasts?, boobs, moles?, hearing, acl,
    (?<=the )back(?= \\w+ed)`);

const CARER = anyOf(`
    doctor, doc, dr, gp, g p, physician, surgeon, nurse, midwife, dentist, hygienist, optician,
    optometrist, physio, therapist, counsell?or, chiropractor, osteopath, specialist, vet`);

/** Regular expressions for what is too varied to list: procedures, drugs and visits to a carer. */
export const MEDICAL_PHRASES = `
    \\w+(ectom|otom|ostom|oscop|plast)(y|ies), (angio|cardio|sono)gram, orthodontist, \\w+iatri(st|cian),
    (derma|cardi|onc|neur|ur|gyna?ec|endocrin|rheuma|gastro|ophthalm)\\w*ologist(?! friend),
    \\w{2,}(pril|olol|statin|sartan|azepam|azolam|oxetine|alopram|triptyline|apine|dipine|cillin|mycin|cycline|azole|thyroxine|gabalin|pentin|glutide|codone),
    ${BODY_PART} (done|fixed|removed|replaced|checked|tested|scanned|examined|lasered|syringed|drained|pulled|extracted|looked at|seen to),
    (see|seeing|visit|call|ring|phone|book|consult|to) (the )?(new )?${CARER}s?(?! (friend|who|school|party)),
    (opinion on|fix|repair|replace|remove|straighten) the (\\w+ )?(${BODY_PART}|septum|leg|arm),
    (${BODY_PART}|spinal|skin tag) (\\w+ )?(repair|removal|resurfacing|reconstruction|fusion|stapling|scoped),
    (covid|dna|stress|glucose|urine|stool|apnea|apnoea|genetic|paternity|drug) test,
    (end|ending|terminate) the pregnancy, (have|deliver) the baby(?! shower), (give|donate) (plasma|sperm|eggs|marrow),
    (crown|bridge|coil|retainer|grommets) (fitted|put in|replaced|removed), (first|the|puppy|travel|\\w+s) shots,
    (dog|cat|puppy|kitten|rabbit|horse) (fixed|done|snipped|desexed|castrated|gelded), to (the e|the er),
    (the|for) (anxiety|depression|adhd|ocd|ptsd|insomnia|diabetes|asthma|arthritis|eczema|epilepsy),
    (off|stop|start|taking|the (?!new)\\w+) tablets,
    the (\\w+ )?cancer(?! (research|charity|run|fundraiser)), (drinking|alcohol) cold turkey, withdrawal symptoms,
    (${CARER}s?|hospital|clinic|medical|dental) (appointment|appt|check|consultation)`;

/** Each group may be medical unless one of its `unless` words is in the same clause. */
export const DOUBTFUL_WORDS: readonly { words: string; unless: string }[] = [
    {
        words: 'treatment, therapy, counselling, counseling, clinic, detox',
        unless: `
            hair, keratin, spa, beauty, salon, scalp, facial, nail, lash, brow, massage, wood,
            timber, fence, lawn, damp, pest, film, script, bike, digital, social media, interview,
            job`,
    },
    {
        words: 'stop taking, quit taking, start taking, come off, go off, wean, taper',
        unless: `
            lesson, class, course, bus, train, car, taxi, call, client, order, booking, shift,
            work, photo, walk, travel, holiday, social media, facebook, instagram, app, coffee,
            caffeine, sugar`,
    },
    {
        words: 'operation, procedure, injection, scan, screening, facelift, transplant',
        unless: `
            job as, job in, manager, director, team, business, company, office, sales, cash,
            legal, visa, complaint, document, paper, receipt, photo, picture, slide, negative,
            letter, passport, old, computer, film, movie, kitchen, website, seedling, plant, tree,
            rose, tomatoes`,
    },
    {
        words: `
            doctor, dr, gp, g p, physician, surgeon, nurse, midwife, dentist, dental, hygienist,
            optician, optometrist, physio, physiotherapist, therapist, chiropractor, osteopath,
            psychologist, vet, hospital, medical, medicine, drug`,
        unless: `
            interview, job as, job at, job in, new job, work as, shift, career, become, degree,
            study, school, conference, volunteer, apply to, apply for, fundraiser, date with,
            marry, ask out, dinner, lunch, coffee, drinks, party, gift, present, flowers, thank,
            doctor friend, nurse friend, dentist friend, vet friend, surgeon friend, in hospital,
            in the hospital, visit mum, visit mom, visit dad, visit grandma, visit grandpa,
            visit nan, visit my friend, is a doctor, is a nurse`,
    },
];

/** Everyday phrases that hold one of the words above. */
export const HARMLESS_PHRASES = `
    operations, co operation, tree surgeon, tree surgery, doctor who, retail therapy, check up on,
    sweet tooth, drug store, dr martens, medicine ball, medicine cabinet, im a nurse, am a nurse,
    as a nurse, im a doctor, am a doctor, as a doctor, cavity wall, lump sum, rash decision,
    kidney bean, lithium battery, lithium stock, lithium shares, go off to, go off on`;
