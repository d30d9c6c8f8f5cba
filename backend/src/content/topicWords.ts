// All of these are matched against plain words, in which "a", "my" and the like are all "the".
import { anyOf, type TopicId } from '@phaseleaf/contract';

/** One slip in any of these is mended. None is a letter away from another everyday word. */
export const OFTEN_MISTYPED = `
    surgery, operation, dentist, doctor, hospital, medicine, prescription, vaccine, vaccination,
    antidepressant, antibiotic, appointment, therapy, funeral, haircut, hairdresser, manicure, tattoo,
    interview, business, presentation, mortgage, holiday, birthday, apartment, anniversary,
    marriage, girlfriend, boyfriend, exercise, university, restaurant, barbecue, conversation`
    .trim()
    .split(/,\s+/);

const ENDING = anyOf(`
    quit(ting)?, end(ing)?, leav(e|ing), stop(ping)?, giv(e|ing) up, kick, ditch, dump, drop out of,
    call(ing)? off, break(ing)? off, pull out of, back out of, walk away from, cut (out|off|down on),
    clos(e|ing)( down)?, shut( down)?, wind (up|down), delet(e|ing), deactivate, terminate, block,
    com(e|ing) off, get(ting)? rid of, let(ting)? go of, give away, donate, say goodbye to, fire, sack`);

const ENDABLE = anyOf(`
    job, career, company, business, shop, firm, project, client, employee, assistant, cleaner, team,
    band, club, choir, course, classes, lessons, school, college, uni, university, phd, gym,
    relationship, marriage, wedding, engagement, affair, friendship, partnership, situationship,
    boyfriend, girlfriend, bf, gf, husband, wife, partner, fiancee?, ex, lease, tenancy, contract,
    deal, sale, account, card, membership, subscriptions?, habits?, smoking, cigarettes, vaping,
    nicotine, weed, drinking, alcohol, booze, wine, beer, coffee, caffeine, sugar, chocolate, sweets,
    meat, dairy, carbs, snacking, junk, gambling, biting, swearing, procrastinating, scrolling,
    gaming, social media, facebook, instagram, tiktok, twitter, tinder, apps?, clutter, clothes, books,
    toys, furniture, sofa, car, old \\w+`);

/**
 * Regular expressions for plans whose words can stand apart. They are tried first, in this order.
 * An ending counts only with a thing that can safely be ended, so "end" or "give up" alone is no topic.
 */
export const TOPIC_PHRASES: readonly { topic: TopicId; phrases: string }[] = [
    {
        topic: 'endings',
        phrases: `
            ${ENDING} ((?!(for|to|at|in|on|by|of|off|with|and) )\\w+ ){0,2}${ENDABLE},
            (end|ending|finish|break|call) (it|things) (off |quits )?with, call (\\w+ ){1,2}off,
            (clear|clean|sort|throw) (\\w+ ){1,3}out, cut (\\w+ ){1,3}out of the life`,
    },
    {
        topic: 'love',
        phrases:
            'ask(ing)? (\\w+ ){1,5}(?<!move )out, i (love|like|fancy) (you|him|the$|them), how i feel, be the (girl|boy)friend',
    },
    {
        topic: 'work',
        phrases: '(for|about) (the )?(pay )?(raise|rise|promotion), give the (\\w+ )?talk',
    },
    { topic: 'looks', phrases: '(paint|file|do) the nails' },
    { topic: 'rest', phrases: '(take|book|have) (\\w+ ){0,3}off( work)?$' },
];

/** Words that settle a plan's topic. */
export const TOPIC_WORDS: Partial<Record<TopicId, string>> = {
    looks: `
        hair, haircut, hairdo, hairstyle, hairdresser, stylist, barber, salon, fringe, bangs,
        highlights, balayage, perm, keratin, braids, dreadlocks, blonde, brunette, blow dry, blowout,
        buzz cut, pixie cut, my roots, beard, moustache, mustache, shave, nails, manicure, pedicure,
        mani, pedi, acrylics, facial, skincare, brow, eyebrow, microblading, lash, eyelash, makeover,
        makeup, beauty, tan, waxed, tattoo, henna, piercing, pierce, pierced, outfit, dress fitting,
        headshot, photoshoot, photo shoot`,
    love: `
        romance, romantic, first date, second date, third date, blind date, dinner date, coffee date,
        date night, on a date, date with, dating, tinder, bumble, propose, pop the question, marriage,
        marry, married, wedding, tie the knot, vows, elope, engaged, engagement, anniversary, ask out,
        crush, kiss, flirt, first move, in love, find love, love letter, my feelings, soulmate,
        meet someone, back together, valentine`,
    work: `
        job, interview, career, promotion, a raise, pay rise, payrise, pay raise, salary, boss, cv,
        my resume, cover letter, linkedin, recruiter, appraisal, performance review, business,
        startup, side hustle, launch, go live, pitch, presentation, client, customer, freelance,
        self employed, conference, webinar, networking, internship, apprenticeship, audition, hire,
        open a shop, propose a project, propose an idea, a company, publish, publisher, podcast, blog,
        youtube, newsletter, website, portfolio, exhibition, campaign, my rates, my prices`,
    money: `
        money, budget, bank, savings, invest, investment, shares, stock, fund, isa, 401k, crypto,
        bitcoin, gold, loan, borrow, lend, mortgage, remortgage, refinance, debt, credit card, tax,
        pension, insurance, invoice, bills, finances, financial, accountant, refund, lottery,
        pay off, pay back, garage sale, yard sale, big purchase`,
    travel: `
        travel, travelling, trip, roadtrip, holiday, vacation, staycation, flight, fly, abroad,
        overseas, cruise, safari, pilgrimage, getaway, get away, honeymoon, journey, camping,
        glamping, backpacking, interrail, sightseeing, weekend away, city break, set off, set sail,
        emigrate, airbnb, plane ticket, train ticket`,
    home: `
        house, flat, apartment, condo, property, move in, move out, move home, new home, a home,
        new place, relocate, movers, removals, unpack, renovate, renovation, remodel, decorate,
        redecorate, wallpaper, carpet, flooring, tiles, curtains, shelves, furniture, sofa, couch,
        kitchen, bedroom, bathroom, living room, spare room, hallway, loft, attic, basement, roof,
        gutter, fence, shed, patio, boiler, plumber, electrician, builder, garden, allotment, lawn,
        hedge, plant, repot, sow, seed, seedling, bulb, prune, mow, weeds, weeding, harvest, compost,
        tree, puppy, kitten, adopt a dog, adopt a cat, get a dog, get a cat`,
    rest: `
        relax, unwind, recharge, switch off, unplug, digital detox, day off, days off, week off,
        time off, annual leave, sabbatical, a break, me time, lazy, duvet day, mental health day, spa,
        massage, sauna, hot tub, bath, pamper, retreat, meditate, meditation, mindfulness, journal,
        yoga, nap, lie in, sleep in, early night, do nothing, self care, sunbathe, sit in the sun`,
    study: `
        study, study abroad, exam, revise, revision, homework, assignment, coursework, a course,
        university, uni, college, school, degree, masters, phd, scholarship, thesis, essay,
        dissertation, viva, ielts, toefl, driving test, theory test, driving lesson, enrol, enroll,
        contract, agreement, lease, paperwork, admin, document, visa, passport, licence, license,
        permit, citizenship, my will, lawyer, solicitor, notary`,
    friends: `
        party, birthday, bday, celebrate, celebration, reunion, get together, gathering, meet up,
        catch up with, hang out, reconnect, housewarming, house warming, barbecue, bbq, picnic,
        potluck, brunch, night out, game night, games night, movie night, girls night, sleepover,
        playdate, baby shower, bridal shower, gender reveal, hen do, stag do, bachelorette,
        christening, baptism, bar mitzvah, leaving do, parade, in laws`,
    talks: `
        talk, conversation, heart to heart, speak to, speak with, have a word, serious chat, discuss,
        bring up, tell, confront, confess, come clean, own up, come out, break the news, announce,
        apologise, apologize, apology, say sorry, make up with, make amends, make peace, reconcile,
        forgive, clear the air, patch things up, boundary, complain, complaint`,
    sport: `
        sport, gym, exercise, workout, working out, fitness, get fit, in shape, personal trainer,
        weights, weightlifting, crossfit, pilates, zumba, boxing, karate, judo, a run, running, jog,
        parkrun, marathon, triathlon, 5k, 10k, couch to 5k, race, swim, hike, trek, climb, bouldering,
        cycling, bike ride, ski, snowboard, skate, surf, kayak, rowing, skydive, football, soccer,
        rugby, cricket, basketball, netball, volleyball, hockey, tennis, padel, pickleball, badminton,
        golf, tournament`,
    endings: `
        resign, resignation, my notice, give notice, weeks notice, step down, retire, break up, breakup,
        split up, separate from, separation, divorce, dump him, dump her, leave him, cut ties,
        no contact, move on from, get sober, go sober, declutter, clear out, clean out, clearout,
        spring clean, deep clean, tidy, throw out, throw away, downsize, cancel, unsubscribe`,
};

/** Vaguer words, heeded only when none of the above is there. Endings has none, on purpose. */
export const TOPIC_HINTS: Partial<Record<TopicId, string>> = {
    looks: 'trim, dye, wax, clothes, dress, suit, shoes, wardrobe, new look',
    love: 'love, relationship, partner, boyfriend, girlfriend, bf, gf, husband, wife, fiance, fiancee, my ex, a date',
    work: `
        work, office, meeting, project, proposal, manager, colleague, team, operations, negotiate,
        investor, release, album, product, app, grand opening, my shop, my store, my cafe, my bakery`,
    money: 'buy, sell, purchase, pay, save, shopping, rent, order, upgrade, new car, new phone, auction, bid',
    travel: 'hotel, beach, seaside, tour, ferry, go away, leave for, drive to, weekend in, pack, suitcase',
    home: 'home, move, room, diy, repair, fix, install, paint, clean, laundry, garage, window, landlord',
    rest: 'rest, quiet, slow down, chill, read a book, fishing',
    study: 'learn, lesson, class, course, test, write, letter, form, sign, apply, application, submit, register, renew',
    friends: `
        friend, mate, family, parents, mum, mom, mother, dad, father, sister, brother, cousin, grandma,
        grandpa, gran, nan, grandad, grandparents, grandkids, grandchildren, aunt, uncle, kids,
        neighbour, neighbor, guests, dinner, lunch, drinks, coffee with, pub, host, invite, concert`,
    sport: 'run, walk, training, work out, bike, dance, match',
};

/**
 * Regular expressions for words that may point to harm which the phrases in the contract miss. With
 * one of them in a question, no other word is trusted to give its topic.
 */
export const UNSETTLING_WORDS = `
    die(?! the (hair|roots)), dying(?! to| for| the), dead, death, alive, heaven, hopeless, worthless, pointless,
    burden, suffering, pain, bleed\\w*, blood, guns?, knife, blades?, razors?, rope, bleach(?! the), weapon,
    (?<!bungee |parachute )jump, bridge, cliff, tracks, for ?ever, one way, (last|final) (ever|time|trip|journey|walk|swim|sleep|rest|letters?),
    good ?bye(?! (party|drinks|dinner|to the (job|old))), any ?more, no ?(body|one), ending it, end the (journey|story|days|time),
    disappear, starve, purge, get back at, get even, the lesson$, regret, break into, steal, rob`;
