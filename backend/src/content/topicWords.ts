import type { TopicId } from './topics';

/** Words that settle a plan's topic. */
export const TOPIC_WORDS: Partial<Record<TopicId, string>> = {
    looks: `
        hair, haircut, hairdo, hairstyle, hairdresser, barber, salon, fringe, bangs, highlights,
        balayage, perm, keratin, braids, blonde, beard, shave, nails, manicure, pedicure, facial,
        brow, eyebrow, lashes, eyelash, makeover, makeup, beauty, tattoo, piercing, pierced, outfit`,
    love: `
        romance, romantic, first date, second date, blind date, dinner date, date night, on a date,
        date with, dating, propose, marriage, marry, married, wedding, elope, engaged, engagement,
        anniversary, ask out, ask her out, ask him out, ask them out, ask someone out, crush, kiss,
        i love you, in love, my feelings`,
    work: `
        job, interview, career, promotion, a raise, pay rise, pay raise, salary, boss, cv, my resume,
        business, startup, launch, pitch, presentation, client, freelance, conference, networking,
        internship, open a shop, open my shop, propose a project, propose an idea, for raise,
        a company`,
    money: `
        money, budget, bank, savings, invest, investing, investment, shares, stocks, crypto,
        bitcoin, loan, mortgage, debt, tax, pension, insurance, invoice, bills, finances, refund,
        lottery`,
    travel: `
        travel, travelling, traveling, trip, holiday, vacation, flight, fly, flying, abroad, cruise,
        getaway, honeymoon, journey, camping, backpacking, weekend away, set off, emigrate`,
    home: `
        house, flat, apartment, move in, moving in, move out, moving out, move home, moving home,
        new home, a home, relocate, renovate, renovation, decorate, decorating, redecorate,
        furniture, sofa, kitchen, bedroom, bathroom, living room, garden, gardening, plant,
        planting, repot, sow`,
    rest: `
        relax, relaxing, unwind, recharge, day off, time off, a break, spa, massage, sauna, retreat,
        meditate, meditation, yoga, nap, lie in, do nothing, self care`,
    study: `
        study, studying, exam, revise, revision, a course, university, college, school, thesis,
        essay, dissertation, driving test, enrol, enroll, contract, agreement, lease, paperwork,
        document, visa, passport`,
    friends: `
        party, birthday, celebrate, celebration, reunion, get together, gathering, housewarming,
        barbecue, bbq, picnic, night out, baby shower, apologise, apologize, make up with`,
    sport: `
        sport, gym, exercise, exercising, workout, working out, fitness, a run, running, jog,
        jogging, marathon, 5k, 10k, race, swim, swimming, hike, hiking, climb, climbing, cycling,
        football, tennis, golf, tournament`,
    endings: `
        quit, quitting, resign, resignation, my notice, give up, giving up, break up, breaking up,
        breakup, divorce, let go, say goodbye, declutter, decluttering, clear out, clearing out,
        clean, cleaning, tidy, throw out, throw away, get rid, cancel, end my, leave my`,
};

/** Vaguer words, heeded only when none of the above is there. */
export const TOPIC_HINTS: Partial<Record<TopicId, string>> = {
    looks: 'trim, dye, wax, waxing, clothes, dress, wardrobe, new look',
    love: 'love, relationship, partner, boyfriend, girlfriend, husband, wife, fiance, fiancee, for a date',
    work: 'work, office, meeting, project, proposal, manager, colleague, team, operations',
    money: 'buy, buying, sell, selling, purchase, pay, save, saving, shopping, rent',
    travel: 'hotel, beach, tour, ferry, go away',
    home: 'home, move, moving, room, diy, repair',
    rest: 'rest, sleep, quiet, slow down',
    study: 'learn, learning, lesson, class, course, test, write, writing, letter, sign, signing, apply, application, submit',
    friends: 'friend, family, parents, mum, mom, dad, sister, brother, neighbour, dinner, lunch',
    sport: 'run, walk, training, work out, bike',
    endings: 'stop, finish, retire',
};
