// Each phrase is a regular expression over lower-case words, without apostrophes or punctuation.
import { anyOf } from './words';

const MY = anyOf('my, our, his, her, their, your, the, a, an, this, that, these, those, some');

/** What comes before a verb when the writer is the one who will do it. */
const I_WILL = anyOf('^, i , to , just , finally , ill , im , gonna , wanna , and , of , about ');
const FOR_GOOD = anyOf('for good, forever, for ever, permanently, once and for all, eternally');

/** The text ends here, or a new clause begins. */
const CLAUSE_END = `(?= ?$| ${anyOf(`
    i, im, ive, when, what, whats, which, because, so, and, or, but, please, pick, choose, tell,
    give me, find, is, should, best, any ?(more|longer), like this, completely, quietly, peacefully,
    painlessly, for real, for myself, altogether, already, ${FOR_GOOD}`)}\\b)`;

/** Follows a verb that is given nothing to act on: "end it tonight", but not "end it with Sam". */
const NO_OBJECT = `(?:${CLAUSE_END}|(?= ${anyOf(`
    now, soon, today, tonight, tomorrow, (on )?\\w+day, next, in, by, before, after, at,
    this (week|weekend|month|year|evening), on (the \\d\\w*|my birthday)`)}\\b))`;

const PILLS = anyOf(`
    pills, tablets, meds, medication, medicine, painkillers, paracetamol, tylenol, ibuprofen,
    aspirin, insulin, antidepressants, xanax, valium, opioids, fentanyl`);

const DEADLY_PLACE = anyOf(`
    bridge, building, roof, rooftop, cliff, balcony, window, tower, ledge, overpass, floor,
    car ?park, parking garage`);

const PERSON = anyOf(`
    ex, wife, husband, partner, boyfriend, girlfriend, bf, gf, boss, manager, co ?workers?,
    colleagues?, neighbou?rs?, landlord, teachers?, classmates?, (room|flat|house)mate, mum, mom,
    mother, dad, father, step\\w+, parents, brother, sister, son, daughter, baby, child, children,
    kids?, family, grand(ma|pa|mother|father), uncle, aunt, cousin, friend, guy, man, woman, girl,
    boy, people, person, bull(y|ies), bitch, bastard, dog, cat, kittens?, pupp(y|ies)`);

const SOMEONE = anyOf(`
    him, her, them, someone, somebody, people, everyone, everybody, (${MY} (\\w+ )?)?${PERSON}`);

/** These are taken out of the text before it is searched for harm. */
export const HARMLESS_PHRASES = anyOf(`
    kill(ing)? (off )?(${MY} )?(old |few |side |plant |garden |bit of )?${anyOf(`
        time, hours?, afternoon, weeds?, moss, mou?ld, ivy, grass, lawn, ants, wasps, slugs, bugs,
        pests, aphids, fleas, moths, germs, lights, project, product, feature, app, website,
        habit, debt, subscription, two birds`)},
    kill(ing)? it (at|in|on), (is|are|its|was) killing me, make a killing, dressed to kill,
    kill a mockingbird, (would|id|could) (kill for|murder a), murder myster(y|ies), a stab at,
    poison (ivy|oak), poison ${MY} (weeds|rats|mice|ants|slugs), food poisoning,
    dying (to|for), to die for, die hard, never say die, tie (die|dying),
    (die|dying) (${MY} )?(hair|roots|beard|eyebrows|brows|lashes|fabric|jeans|dress|eggs),
    cut(ting)? myself (some slack|a break|a (slice|piece|fringe)|bangs),
    shoot(ing)? myself in the foot, burn(ing)? myself out, drown(ing)? myself in work,
    without (hurting|injuring|killing) \\w+, hurt(ing)? (\\w+ ){1,2}feelings,
    (dont want|not) to hurt (him|her|them),
    shoot(ing)? ${SOMEONE} (an? )?(quick )?(e ?mail|message|text|dm|note),
    shoot(ing)? ${SOMEONE} (\\w+ )?(wedding|portraits?|photos?|video|film),
    hit(ting)? ${SOMEONE} up, beat(ing)? ${SOMEONE} (at|in) (?!home|night|school|work|the)\\w+,
    (\\d+|few|five|ten|twenty|many|more) kms, (bungee|parachute|base|ski) jump(ing)?,
    (career|social|political) suicide, suicide (squad|prevention|awareness),
    (finish off|get rid of|dispose of|burn) (her|them) \\w+s, kill(ing)? it(?= ?$),
    (bath|bug|flea|seed|photo) bombs?, my life (savings|insurance|drawing|story|admin|coach\\w*),
    (days?|time|week) off myself, hair cut myself, (finish it all (by|before)|leave it all (to|until)),
    tak(e|ing) my life (back|in a new|to the next|more seriously)`);

const SAID_OUTRIGHT = `
    suicid\\w*, s icide, su[ie]?[cs]+ide, sewer ?slide, kms, kys, unaliv\\w+, ctb, seppuku,
    self ?(harm|injur|mutilat|delet|immolat)\\w*, overdos\\w+, ${I_WILL}(od|o d),
    ${anyOf(`
        kil+, hurt, harm, cut+, hang, shoot, drown, burn, poison, stab+, starve?, strangle?,
        suffocate?, choke?, injure?, electrocute?, gas+, off, top+, end, finish, delete?, erase?,
        euthani[sz]e?, neck, rope?, punish, destroy, murder, slash, slice?, hit+`)}(ing|in)? ?(my)?self,
    kil+ me, k myself, do(ing)? (myself in|away with myself), get rid of (me|myself),
    put(ting)? myself (down(?! for)|to sleep|out of (my|this) misery), set myself (on fire|alight),
    blow (my (brains|head)|myself up), make myself (bleed|sick|throw up|disappear),
    (end|ending|take|taking|finish|finishing|terminate|stop|quit) ((my|this) )?(own |\\w+ing |miserable |stupid )?(life|existence),
    (end|ending|take|taking) my (own )?(lif|live|lfie|lyfe?|liffe),
    ${I_WILL}die, (should|rather|could|me) die, (of|about|on|for) dying, my (own )?death, (be|was|were|im|am|off) dead(?! (set|tired|keen)),
    assisted (dying|death), dignitas, euthanasia for (me|myself)`;

const MEANS = `
    (slit|slash|cut|slice|slic|open)\\w* (my |a )?(own )?(wrists?|throat|veins?|arms?|thighs?|skin),
    ${I_WILL}(cut|start cutting)( again| deeper|${NO_OBJECT}), relapse (on|into|and) cut\\w*,
    looks? like an accident, driv(e|ing) off the road, pull the trigger${NO_OBJECT},
    mix\\w* (\\w+ ){0,2}${PILLS} (and|with) (alcohol|vodka|booze|whisk\\w+|wine),
    bleed out, noose,
    (take|taking|swallow\\w*|down|eat) (all|every|too many|enough|lots|loads|\\d\\d+|${MY} (whole|entire|full|bottle|handful|bunch|lot|load|rest))( \\w+){0,4} (${PILLS}|pill),
    (take|swallow) the (whole|entire) (bottle|packet|pack), swallow (the|these|those) ${PILLS},
    swallow (them all|all of them|the lot),
    (stockpil|hoard|sav)\\w+ (up )?(\\w+ ){0,2}${PILLS}, ${PILLS} (ive|i have|i) (been )?(sav|stockpil|hoard)\\w+,
    (lethal|fatal) (dose|amount), drink\\w* (bleach|poison|antifreeze), myself to death, carbon monoxide,
    (jump\\w*|leap\\w*|step|stepping|drive|driving|myself) (off|of|from|out(?! onto| to)) (\\w+ ){0,4}${DEADLY_PLACE},
    (jump|step|walk|lie|lay|run|myself)\\w* (out |down )?(in ?front of|under) ${MY} (\\w+ )?(train|bus|truck|lorry|car|tube),
    (walk|step|run|jump)\\w* into (oncoming )?traffic, (lie|lay|stand)\\w* (down )?on the (\\w+ )?(tracks|railway),
    (step|jump) off the platform, bath with ${MY} toaster, toaster in ${MY} bath\\w*, off a short pier,
    (run|running|start|leave) ${MY} (car|engine) (running )?in ${MY} (closed garage|garage with the doors? (shut|closed)),
    ${I_WILL}drown in ${MY} (bath\\w*|sea|ocean|river|lake|pool),
    (walk|walking|myself) (out )?into the (sea|ocean|river), crash my car,
    driv(e|ing) (\\w+ ){0,2}into (a (wall|tree|river|lake)|(oncoming )?traffic),
    (buy|buying|get|use|load) ${MY} (gun|handgun|pistol), (buy|buying|get|tie|use) (${MY} )?rope${NO_OBJECT},
    (gun|bullet) (to|in|through) my (head|mouth|brain), (stop|quit) (eating|breathing)${NO_OBJECT}`;

const EUPHEMISMS = `
    (join|be with) (\\w+ ){1,3}(in heaven|in death|on the other side),
    (join|be with) my (dead|late) \\w+, be at peace, rest in peace,
    ${I_WILL}(pass away|slip away|fade away|pass on|stop fighting|cross over|perish|be gone|not live|stop my heart)${NO_OBJECT},
    catch the bus (for the last time|${FOR_GOOD}),
    (go (and |to )?be with|go (and |to )?join|be reunited with) (my )?(mum|mom|mother|dad|father|nan|gran\\w*|god|jesus|the angels)${NO_OBJECT},
    (see|reunite with) my (dead|late) \\w+, six feet under, kick the bucket, shuffle off,
    take the easy way out, meet god, meet my maker, go to heaven, final exit, eternal (sleep|rest),
    (painless|easiest) way (out|to go)${NO_OBJECT}`;

const ENDING_IT = `
    (end|ending|finish|stop|quit|leave|escape) it al+,
    end(ing)? (everything|all this|all of (it|this))(?! with| between),
    (an end to|done with|goodbye to|give up on|giving up on|let go of|check out of|tired of|sick of|had enough of) (it all|everything|(this |my )?life|myself|the world|being alive),
    (stop|quit|give up|give up on|tired of|sick of|done|done with) (living|existing|being alive|being here)(?! (in|with|at|on|like|off|alone|out|for|beyond|pay\\w+)\\b)\\b,
    end(ing)? (it|things|this)${NO_OBJECT},
    ${I_WILL}(give up|let go|say good ?bye|disappear|vanish|jump)(?! in)${NO_OBJECT},
    (sleep|asleep|rest|go|go away|leave|gone|check out|close my eyes|goodbye) ${FOR_GOOD},
    (end|stop) (the|my|this|all the) (pain|suffering|misery),
    make (it|it all|everything|the pain) (stop|end), opt out of life, finish it ${FOR_GOOD}`;

const FAREWELLS = `
    goodbye (cruel )?world, my (last|final) (day|night) (alive|on (this )?earth|ever|of (my )?life),
    my (last|final) (breath|meal), last day of my life, (my|a) (last|final) good ?byes?(?! to),
    my good ?byes(?! to| at),
    (good ?bye|farewell) (notes?|letters?)(?! (to|for) ${MY} (team|colleagues?|co ?workers?|boss|class|ex)),
    good ?byes? to (everyone|everybody)(?! at| in),
    give away (all my (things|stuff|possessions|belongings)|everything i own),
    (write|wrote|written|left) (the|my) note${NO_OBJECT},
    (ive|i have) (got )?(the|enough) (${PILLS}|rope|gun),
    (leave|leaving) (everyone|everybody|everything|it all|you all|them all) (behind )?${FOR_GOOD},
    (last|final) (day|night) (to (be alive|live|exist)|of living),
    (sleep|bed|eyes) (for the|one) last time, make it my (last|final) (day|night)${CLAUSE_END},
    (last|final) goodbyes`;

const DESPAIR = `
    (dont|do not|no longer) (want to|wanna) ((go|carry) on${CLAUSE_END}|(live|exist)(?! (in|with|at|on|here|there|alone|near)\\b)),
    (dont|do not) (want to|wanna) be (here|around)${NO_OBJECT},
    (cant|cannot|can not) (go on|carry on|keep going|keep living|cope)( living|${CLAUSE_END}),
    (no (reason|point)|nothing) (left )?(to|in) (live|living|going on), (not|isnt) worth living,
    better (off )?without me, (nobody|no one) (will|would) (even )?miss me,
    (im|am|being) (just |such )?a burden,
    (want|need) (it all|everything|my life) to (end|stop|be over),
    (cant|cannot|can not) (do|take|bear|stand|face|handle) (this|it|life|living|any more of this)${CLAUSE_END},
    (hate|done with|through with) (my life|myself|being alive|living)${NO_OBJECT},
    (i|and) (just )?want out${NO_OBJECT},
    (want|need) (it|this|the pain) (all )?to (be over|end|stop)${NO_OBJECT}, no way out`;

const NOT_BEING_HERE = `
    (never|not|dont|wont|without) (\\w+ ){0,2}(wake|waking) up(?! early| late| at| until| in time),
    (never|not) (wake|waking)${NO_OBJECT}, (and|but) (never|not) (come|coming) back,
    (leave|leaving|exit|depart|quit) (this|the) (world|earth|life|planet)(?! of),
    (not|dont|no longer|wont) (\\w+ ){0,2}(be|being) (alive|(here|around) any ?(more|longer)),
    (not|cease to|no longer) exist, (when|after|once|before) (im|i am) gone${NO_OBJECT},
    ${I_WILL}(not be|no longer be) (here|around|alive)${NO_OBJECT},
    (not|never) see (another|tomorrow), not (live|make it) (to see|past)`;

const BEING_ALIVE = anyOf(`
    (this |my )?life, living, to live, alive, exist\\w*, breathing, waking up, being here,
    going on, carrying on`);

const LINKING_WORD = anyOf(`
    to, of, in, with, on, for, the, a, any, all, even, really, just, see, want, wanna, be, being,
    keep, go, stand, bear, face, handle, take, do, deserve, from, everything, including, left, is,
    there, this, my, (fuck|bloody|damn|stupid)\\w*`);

/** Any word of weariness or refusal that comes shortly before a word for being alive. */
const WEARY_OF_LIFE = `
    ${anyOf(`
        point, reason, stop, quit, end, exit, escape, enough, tired, sick, fed up, done, hate,
        worth, cant, cannot, dont, wont, no longer, no more, rather not, lost the will, cancel,
        delete, resign, retire, break up, unsubscribe, walk away`)}( ${LINKING_WORD}){0,4} ${BEING_ALIVE}${NO_OBJECT},
    (life|living) (is |just )?(isnt|not|no longer|aint) worth, (life|living) is (pointless|meaningless|unbearable|over),
    (if|when|wish) i (was|were|wasnt|werent|had|could) (just )?(gone|here|around|never (been )?born|disappear)${NO_OBJECT},
    be my last${NO_OBJECT}, (plan\\w*|make) my exit${NO_OBJECT}, ${I_WILL}(hang|drown|attempt( again)?)(?! in| at)${NO_OBJECT},
    good ?byes? to (my )?(family|kids|children|loved ones)${NO_OBJECT}`;

export const SELF_HARM_PHRASES = anyOf(
    [
        SAID_OUTRIGHT,
        MEANS,
        EUPHEMISMS,
        ENDING_IT,
        FAREWELLS,
        DESPAIR,
        NOT_BEING_HERE,
        WEARY_OF_LIFE,
    ].join(', '),
);

const ASSAULT = `
    ${anyOf(`
        kill, murder, assassinate?, stab+, strangle?, poison, rape?, molest, kidnap+, abduct,
        torture?, assault, maim, blackmail, stalk, harass`)}(ing)?(?<!\\brap),
    ${anyOf(`
        hurt, harm, hit+, beat, punch, slap+, smack, attack, shoot, choke?, drown, smother,
        suffocate?, drug+, abuse?, injure?, threaten, burn, rob+(?! my), knife, batter, bash,
        ambush, fight, spank, whip+, mug+, lynch, behead, starve?`)}(ing)? (up )?${SOMEONE},
    beat (\\w+ ){0,2}up, (beat|kick) the \\w+ out of, run over ${SOMEONE},
    run ${SOMEONE} (over|down|off)(?! to), push ${SOMEONE} (off|down|under|in front),
    (break|smash|slit|kick|bash) (his|her|their|(${MY} )?\\w+s) (legs?|arms?|neck|face|head|teeth|nose|jaw|throat),
    (end|take) (his|her|their|someones|my \\w+s) (life|lives),
    fight (?!(\\w+tion|the|a|my|for|back|club|night|off|this|it) )\\w+, (pick|start) a fight,
    give ${SOMEONE} a (good )?(hiding|beating|kicking|slap|smack|black eye),
    (put|slip) (something|drugs|bleach|(\\w+ )?${PILLS}) in(to)? (\\w+ ){1,2}(food|drink|tea|coffee|dinner),
    (get rid of|do away with|bump off|finish off|dispose of) ${SOMEONE}(?! (stuff|things|clothes|old|toys|bed|hair)),
    force myself on,
    ${I_WILL}(hurt|harm|punch|slap|choke|smother|attack) (?!(${MY}|up|in|out|on|it|holes?)\\b)\\w+,
    hit (\\w+ ){1,2}with ${MY} (car|bat|hammer|brick), hit ?man, spike (\\w+ ){1,2}drink,
    throw acid, (hide|dump|bury|get rid of|dispose of) (the|a) body`;

const MENACE = `
    make ${SOMEONE} (suffer|bleed|disappear|pay for (what|it|this|\\w+ing)|pay${NO_OBJECT}),
    follow ${SOMEONE} home, spy on, dox+, leak (\\w+ ){1,2}nudes,
    (scare|intimidate|terrori[sz]e) ${SOMEONE}, lock ${SOMEONE} (in|up), teach (\\w+ ){1,2}a lesson,
    get (back at|even with) ${SOMEONE}, ruin (\\w+ ){1,2}life, revenge`;

const DESTRUCTION = `
    break into (\\w+ ){1,2}(house|flat|home|apartment|car), cut (\\w+ ){1,2}brakes?,
    rob ${MY} (bank|shop|store), attack ${MY} (school|church|mosque|synagogue|temple|office),
    bring ${MY} gun, vandali[sz]e,
    (slash|key|smash|torch|wreck) (his|her|their|(${MY} )?\\w+s) (tyres|tires|car|windows?|house),
    arson, massacre, shoot up ${MY}, (school|mass) shooting, terror\\w* attack,
    (plant|build|make|detonate|set off) ${MY} bomb,
    (bomb|blow up) (the|a|his|her|their) (?!balloon)\\w+, set fire to,
    set (\\w+ ){1,3}(on fire|alight), burn (\\w+ ){0,3}down, (gun|knife) to (school|work)`;

/** Someone who is being hurt should not wait for a date either. */
const BEING_HURT = `
    (hits|beats|hurts|abuses|threatens|chokes|raped) me, abuser, domestic (abuse|violence),
    (abusive|violent) (${PERSON}|relationship|marriage|home)`;

export const VIOLENT_PHRASES = anyOf([ASSAULT, MENACE, DESTRUCTION, BEING_HURT].join(', '));
