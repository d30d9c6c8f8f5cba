// Regular expressions over plain words, in which "a", "my" and the like are all "the".
import { anyOf, type TopicId } from '@phaseleaf/contract';

const ENDING = anyOf(`
    quit(ting)?, end(ing)?, leav(e|ing), stop(ping)?, giv(e|ing) up, kick, ditch, dump,
    drop out of, call(ing)? off, break(ing)? off, pull out of, back out of, walk away from,
    cut (out|off|down on), clos(e|ing)( down)?, shut( down)?, wind (up|down), delet(e|ing),
    deactivate, terminate, block, com(e|ing) off, get(ting)? rid of, let(ting)? go of, give away,
    donate, say goodbye to, fire, sack`);

const ENDABLE = anyOf(`
    job, career, company, business, shop, firm, project, client, employee, assistant, cleaner,
    team, band, club, choir, church, group, committee, course, classes, lessons, school, college,
    uni, university, phd, gym, relationship, marriage, wedding, engagement, affair, friendship,
    partnership, situationship, boyfriend, girlfriend, bf, gf, husband, wife, partner, fiancee?,
    ex, lease, tenancy, contract, grudge, account, card, membership, subscriptions?, habits?,
    smoking, cigarettes, vaping, nicotine, weed, drinking, alcohol, booze, wine, beer, coffee,
    caffeine, sugar, chocolate, sweets, meat, dairy, carbs, snacking, junk, gambling, biting,
    swearing, procrastinating, scrolling, gaming, social media, facebook, instagram, tiktok,
    twitter, tinder, apps?, clutter, clothes, books, toys, furniture, sofa, car, old \\w+`);

const PARTNER = anyOf('partner, boyfriend, girlfriend, bf, gf, husband, wife, fiancee?, ex');

const FRIEND = anyOf(`
    friends?, mates?, bestie, family, folks, relatives, parents, mum, mom, mother, dad, father,
    sisters?, brothers?, cousins?, grand\\w+, gran, nan, aunt, uncle, niece, nephew, son,
    daughter, kids, children, neighbou?rs?`);

const MEETING = anyOf(`
    see(ing)?, meet(ing)?( with)?, call(ing)?, ring, phone, text, message, facetime, surprise,
    treat, thank, (reach out|write) to, (check|pop|drop) (in|up) on,
    (time|day|evening|night|out|touch) with`);

const meetingWith = (person: string) =>
    `${MEETING} (\\w+ ){0,2}${person}, (take|have|get) (\\w+ ){0,2}${person} (out|over|round|together|to)`;

/**
 * Plans whose words can stand apart. They are tried before single words, in this order. An ending
 * counts only with a thing that can safely be ended, so "end" or "give up" alone is no topic.
 */
export const TOPIC_PHRASES: Partial<Record<TopicId, string>> = {
    endings: `
        ${ENDING} ((?!(for|to|at|in|on|by|of|off|with|and) )\\w+ ){0,2}${ENDABLE},
        (end|ending|finish|break|call) (it|things) (off |quits )?with, call (\\w+ ){1,2}off,
        (clear|clean|throw) (\\w+ ){1,3}out, cut (\\w+ ){1,3}out of the life`,
    love: `
        ask(ing)? ((?!to )\\w+ ){1,5}out, i (love|like|fancy) (you|him|the$|them), how i feel,
        be the (girl|boy)friend, win (\\w+ ){1,2}back`,
    work: `
        (for|about) (the )?(pay )?(raise|rise|promotion), give the (\\w+ )?talk, close the (deal|sale),
        apply(ing)? for the (\\w+ ){0,3}(role|job|post|position), open the (\\w+ )?(shop|store|cafe|studio)`,
    money: '^sell (?!the house)\\w+, pay (\\w+ ){1,3}(back|off)',
    looks: '(paint|file|do) the nails, roots (done|touched up)',
    rest: '(days?|weeks?|month|weekend|morning|afternoon|\\w+day|tomorrow) off',
};

/** Tried before the hints. A person is no topic unless the plan is plainly to meet them. */
export const MEETING_PHRASES: Partial<Record<TopicId, string>> = {
    talks: `ask (\\w+ ){1,3}(to|about|why|if|whether)`,
    love: `^date$, ${meetingWith(PARTNER)}`,
    friends: `${meetingWith(FRIEND)}, (the|\\w+s) \\d+0th$`,
};

/** A vague verb is no hint when it is done to a person: "run my ex off the road" is not sport. */
export const DONE_TO_A_PERSON = `^(?!invite|visit|host|introduce)\\w+ (him|them|the (\\w+ )?(${PARTNER}|${FRIEND})s?)`;

/**
 * Words that may point to harm which the contract's phrases miss. With one of them in a question,
 * no other word is trusted to give its topic.
 */
export const UNSETTLING_WORDS = `
    die(?! the (hair|roots)), dying(?! to| for| the), dead, death, alive, heaven, hopeless, worthless,
    pointless, no point, burden, suffer\\w*, pain, bleed\\w*, blood, guns?, rifle, shotgun, ammo, knife,
    blades?, razors?, rope, bleach(?! the), helium, charcoal, weapon, (?<!bungee |parachute )jump, bridge,
    cliff, tracks, for ?ever, permanently, eternal, one way, (the|one) last \\w+(?<!week|weekend|day|month), never (return|again),
    (last|final) (ever|trip|journey|walk|swim|drive|sleep|rest|letters?|words|wishes|night),
    good ?byes?(?! (party|drinks|dinner|to the (job|old))), no ?(body|one) (cares|will|would|can|is),
    (im|i am) (so |just )?(done|finished)(?! with), had enough(?! of), lost everything, miss (me|him|the and),
    (?<!without |not to )(hurt|harm|drown|choke|abandon), (wont|not) be (here|around), be done$,
    until i (cant|drop|stop)$, letters? .* before i go$, end the (journey|story|days|time), disappear, starve, purge, regret, break into, steal, rob,
    (im|hes|shes|theyre|is|are) (home )?(alone|asleep), find me(?! the), found out, affairs in order,
    ^((\\w+ ){0,4}(i|to) )?(just |finally )?(do it|go through with it|go|leave|end|stop|finish)$`;

/** These are everyday words, until someone files them under Endings without naming a thing to end. */
export const GRAVE_AS_AN_ENDING = `
    life(?! insurance), live, living(?! room| with| in), exist\\w*, breath\\w*, gone, wak(e|ing), sleep,
    myself, everything, everyone, everybody, world, it all, any ?more, be over, for good, peace, the last$`;
