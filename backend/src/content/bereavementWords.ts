import { anyOf } from '@phaseleaf/contract';

const PET = anyOf(
    'dog, cat, pet, puppy, kitten, horse, pony, rabbit, hamster, pig, bird, lab, labrador, boy, girl',
);

/** Regular expressions over plain words, in which "a", "my" and the like are all "the". */
export const BEREAVEMENT_PHRASES = `
    funerals?(?! director), cremat\\w+, burial, interment, bury (?!the hatchet|st)\\w+, (the|\\w+s) wake(?! up| board),
    memorial(?! day), ashes(?! (test|match|series)), (head|grave|tomb) ?stone, graves?, cemetery, eulogy,
    obituary, coffin, casket, (sit|sitting) shiva, last rites, shraddh?a?, janazah?, bereavement,
    celebration of (\\w+ ){0,2}life, (lay|laying|laid) (\\w+ ){0,3}to rest, life support, hospice,
    the late (husband|wife|partner|mum|mom|mother|dad|father|son|daughter|brother|sister|grand\\w+),
    (hes|shes|has|who|he|she|mum|mom|dad) passed(?! the| his| out), unveiling of (\\w+ ){1,2}stone, in memory of,
    passed away, (?<!(car|phone|laptop|battery|boiler|plant) )died, (the|is) dying(?! to| for), deathbed,
    euthan\\w+, put(ting)? (?!the (baby|kids?|toddler))(\\w+ ){0,3}to sleep, rainbow bridge,
    put(ting)? (\\w+ ){0,2}${PET} down, put(ting)? down (\\w+ ){0,2}${PET}, put down$,
    put(ting)? (?!(it|money|roots|deposit|carpet|turf|tiles|flooring) )\\w+ down,
    (goodbye to|let go of) (\\w+ ){0,2}${PET}, let (\\w+ ){0,2}${PET} go`;
