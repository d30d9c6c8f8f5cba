import type { Sign } from '@phaseleaf/astro';

import type { Piece } from './piece';

/** Each looks back to the new moon, without assuming that the reader wrote anything then. */
export const FULL_MOON_PIECES: Record<Sign, readonly [Piece, Piece]> = {
    Aries: [
        {
            title: 'It was never about the spoon',
            text: 'If you have lost your temper with a spoon in the past two weeks, the spoon may be innocent. Annoyance builds as the moon does, a sliver a night, until one evening it comes up over the roofs enormous and orange.\n\nCount back to when it was thin. There is usually one plain sentence sitting there, and it can still be said at ordinary volume.',
            questions: [
                'What has really been annoying you?',
                'How would you put it if you were neither shouting nor being nice?',
            ],
        },
        {
            title: 'Credit for nerve',
            text: 'From inside, courage mostly feels like a dry mouth. For the outside view, watch tonight’s moon. Two weeks ago it would not show its face, and here it is, walking in alone in front of everybody.\n\nThat was you, whenever you asked, or objected, or went first. Count every attempt since the new moon. If one still makes you wince, count it twice.',
            questions: [
                'When were you braver than anyone could tell?',
                'Which attempt are you glad you made, however it turned out?',
            ],
        },
    ],
    Taurus: [
        {
            title: 'The bull lies down',
            text: 'A meal that somebody took trouble over. Ten minutes of sun on a wall. The voice on the phone, the clean shirt. Since the new moon, good things have been arriving the way its light did, too gradually to notice.\n\nTonight you can see what that comes to. Settle where the moon can reach you, like a bull in a field, and go over each one slowly. The sky has nothing left to add, and for one evening neither have you.',
            questions: [
                'What was good lately that you hurried past?',
                'How can you tell when you have had enough of a good thing?',
            ],
        },
        {
            title: 'Heels in the ground',
            text: 'Think back over where you have stood firm since the new moon. Some of it was loyalty. Some was only that you had stood there so long, and people were watching.\n\nNow find the full moon and line it up with a roof or a branch. Keep your feet still. It looks like the most settled thing in the sky, and in a little over two minutes it will have shifted by its own width. So it can be done, with dignity, and without anyone seeing you move.',
            questions: [
                'Where have you been standing firm out of habit?',
                'What has proved worth holding on to?',
            ],
        },
    ],
    Gemini: [
        {
            title: 'A face, or a hare',
            text: 'Some people look at the full moon and see a face. Others, raised on different stories, see a hare, and the grey patches oblige them both. Go out and look for whichever one you were not given.\n\nThen take an episode from the past two weeks that you have told often enough to polish, and tell it again as the other person might, using all the same facts. You can keep your hare afterwards. It is just hard to stop seeing the face.',
            questions: [
                'Which detail do you leave out when you tell your side?',
                'How might the story begin if someone else were telling it?',
            ],
        },
        {
            title: 'After all that talk',
            text: 'Thousands of sentences have come your way since the new moon: messages, news, half a stranger’s phone call. Without looking anything up, write down the two or three that you can still remember, and who said them. They may have seemed like nothing at the time.\n\nWrite them large, then take the page outside. A full moon gives just enough light for headlines and none for small print, which is about as much of two weeks as anyone needs to keep.',
            questions: [
                'Whose words have stayed with you these two weeks?',
                'What could you stop listening to and never miss?',
            ],
        },
    ],
    Cancer: [
        {
            title: 'The high-water mark',
            text: 'The tide runs higher around full moon, and leaves things on the sand that have been at sea for years. A smell on a staircase, and you are nine again.\n\nWalk back along these two weeks and see what has washed in. Some of it is worth taking home. Some only needs turning over once before the water has it back.',
            questions: [
                'Which memory has come back without being sent for?',
                'Who would you like to tell it to?',
            ],
        },
        {
            title: 'Your turn to be fed',
            text: '‘Can I carry that?’ I’m fine. ‘Shall I cook?’ No, no, sit down. ‘Do you want to talk about it?’ It’s nothing, and how are you? If that is a fair record of your last two weeks, you have been looking after everyone, and nobody else has been allowed a turn.\n\nThe moon makes no light of its own. It got this full purely by receiving, and all over the world tonight people are stopping to say how well it looks.',
            questions: [
                'When did you last let someone look after you?',
                'Who would be pleased to be asked for help?',
            ],
        },
    ],
    Leo: [
        {
            title: 'A little attention',
            text: 'The moon’s surface is about as dark as a worn road, and look what it does with a little attention. Tonight it has the sun full in its face, and it does not say that it was nothing, or that anyone could have done it.\n\nIf some light has fallen on you these two weeks, and you argued, or passed it on like a hot plate, go back and accept it in private. Write the compliment out word for word. Consider that they may simply have been right.',
            questions: [
                'What praise did you wave away?',
                'When, since the new moon, did you deserve applause?',
            ],
        },
        {
            title: 'Turn the spotlight round',
            text: 'Go out tonight and stand with your back to the moon. See what it is doing for everyone else: the roofs, the parked cars, somebody’s laundry, all in silver.\n\nSomeone made your last two weeks better and went unnoticed. Shine on them like that. Be specific, and go slightly too far.',
            questions: [
                'Whom do you admire without ever having said so?',
                'Who first made you feel worth watching, and how?',
            ],
        },
    ],
    Virgo: [
        {
            title: 'From across the room',
            text: 'Whoever knitted the sweater can always find the dropped stitch. Everyone else sees a sweater. You have had your nose against the past two weeks in just that way, and could list their faults in order.\n\nBefore you do, go to the window. That is a ball of grey rubble, scarred from edge to edge and not even perfectly round. It owes its whole reputation to being seen from a sensible distance, and nobody looking at the moon tonight thinks that it needs more work.',
            questions: [
                'Which flaw is visible only to you?',
                'How would these two weeks look if a friend had lived them?',
            ],
        },
        {
            title: 'What did not go wrong',
            text: 'The plant is still alive. The towels are clean. The form went in, the keys were found, and there was something for breakfast fourteen times. Overhead, with as little fuss, the moon was filled.\n\nOnly one of these jobs gets admired tonight, so write down the others: everything you have kept running since the new moon, down to the smallest errand. Tomorrow the sky starts taking things off its list. Strike one from yours.',
            questions: [
                'What runs smoothly because you see to it?',
                'Which chore has outlived its purpose?',
            ],
        },
    ],
    Libra: [
        {
            title: 'What the scales already know',
            text: 'Two weeks of small yeses have added up, and tonight there is enough light to count them. Libra is the sign of give and take, so this moon tends to show where you have been carrying the heavier end.\n\nNothing needs settling tonight. Notice the weight, and who might share it.',
            questions: [
                'Where did you keep the peace at your own cost?',
                'What would a fair share look like this week?',
            ],
        },
        {
            title: 'Two good answers',
            text: 'Be somewhere open at sunset, if you can. At about the time the sun goes down on one side, the full moon comes up on the other, like the pans of a balance with you as the pivot. Then the sky tips.\n\nIf you have spent two weeks weighing a choice, look at what you did meanwhile: which answer you talked about, which one you made room for. You may have tipped already. Thank the other answer, and let it set.',
            questions: [
                'Where have you already decided without saying so?',
                'Whose approval have you been adding to the scales?',
            ],
        },
    ],
    Scorpio: [
        {
            title: 'A shade of green',
            text: 'Perhaps somebody’s good news has arrived since the new moon, and you said the right words while something underneath went tight. You would hardly swap for their whole life, relatives and all. Envy is usually after one detail.\n\nTake it for a walk tonight. Even a full moon is too dim to show much colour: the grass goes grey, and so does everything else that was green. What is left is the plain shape of something you want, and nobody else is out there to see it.',
            questions: [
                'Whose good news was hardest to hear?',
                'Which part of it, exactly, did you wish were yours?',
            ],
        },
        {
            title: 'An old sting',
            text: 'The dark patches on the moon are where it was struck, a very long time ago. They filled, and cooled, and became the face we know. Tonight they are all in plain view, and none is still happening.\n\nIf an old hurt has been near you these two weeks, look at it in that light. Forgiving is a separate matter, and can wait.',
            questions: [
                'Which old argument are you still winning in your head?',
                'How would a day go without it?',
            ],
        },
    ],
    Sagittarius: [
        {
            title: 'The size of a fingertip',
            text: 'Catch the moon as it rises this evening, when it looks too big for the street. Then hold out your arm. The tip of your little finger covers it, with room to spare.\n\nWhatever has been looming over your own rooftops since the new moon can be held at the same distance. Tell it as you might in five years, to strangers, on a night train a long way from here. Note where they laugh.',
            questions: [
                'What has been looking bigger than it is?',
                'How will you tell the story of these two weeks one day?',
            ],
        },
        {
            title: 'Corrections to the map',
            text: 'For centuries, scholars in Europe taught that the moon was perfectly smooth, and when it is full you can see why. Then Galileo watched it through a telescope, night after night as it grew, and saw the shadows of mountains. He drew what was there.\n\nYou have two weeks of observations yourself. Set what you expected beside what you found, and where a person or a plan has turned out to have mountains, redraw the map cheerfully. The correction is proof that you looked.',
            questions: [
                'Where have you been proved wrong, and been glad of it?',
                'Which belief have you only ever had second-hand?',
            ],
        },
    ],
    Capricorn: [
        {
            title: 'The view from the ledge',
            text: 'Day one: set out in the dark, no moon. Day four: rock. Day eight: half a moon, more rock. Day eleven: thought that was the top. Day fifteen: whole slope lit from end to end. Turned round for the first time. Had no idea.\n\nYour own log of these two weeks may be mostly rock as well. Read it from the ledge, and stay long enough to eat a sandwich. The mountain will keep.',
            questions: [
                'How far have you come since the new moon?',
                'Which milestone did you pass without stopping?',
            ],
        },
        {
            title: 'Closing time',
            text: 'The moon has stayed open later every night for two weeks, and tonight it works from dusk until dawn. If you are known for coping, your own hours may have crept the same way. The people who rely on you are not going to suggest that you stop.\n\nFrom tomorrow the moon does a little less, and nobody will think that it has failed. Turn the sign on your own door to ‘Closed’.',
            questions: [
                'When did a favour turn into a permanent duty?',
                'How would you spend an evening when nobody could call on you?',
            ],
        },
    ],
    Aquarius: [
        {
            title: 'Light to get home by',
            text: 'In the 1770s, a circle of friends in the middle of England took to meeting at full moon, so as to have light for the ride home. A potter, a doctor and an engine builder sat arguing over dinner about nearly everything.\n\nCall your own meeting tonight, if only on paper. Seat everyone who has given you something to think about in the past two weeks, including the stranger and the author. Notice which of your ideas began as theirs. There is light enough to see them all home.',
            questions: [
                'Who has left you thinking for days?',
                'What do you bring to the table that it would otherwise lack?',
            ],
        },
        {
            title: 'The other way up',
            text: 'The moon is full for everyone at once, but Canada and New Zealand see it opposite ways up, and neither is wrong. You can get the other view by going out and hanging your head upside down. It is interesting for a minute, and then it is a strain.\n\nThink where, in the past two weeks, you have held that position in order to agree with people you like. Straighten up. They may be curious to hear how it looks from where you stand.',
            questions: [
                'Where do you disagree with the people you like best?',
                'When did you last nod along, and what would you say now?',
            ],
        },
    ],
    Pisces: [
        {
            title: 'Seas without water',
            text: 'Early astronomers took the moon’s dark plains for water and named them accordingly: the Sea of Clouds, the Sea of Nectar, the Bay of Rainbows. All are on show tonight, and all are dry rock. We have kept the names regardless.\n\nIf something since the new moon has turned out plainer than you dreamed it, be gentle with the dreamer. What you pictured there is an accurate record of what you were thirsty for.',
            questions: [
                'What turned out plainer than you had imagined?',
                'Where else might the thing you hoped for be found?',
            ],
        },
        {
            title: 'A moon in every puddle',
            text: 'Tonight there is a moon in every pond, gutter and bucket, and none of them has to keep it. By morning they are plain water again.\n\nYou have been reflecting people for two weeks: one person’s hurry, another’s bad afternoon. Name each one fondly. You do not have to keep them either.',
            questions: [
                'Whose mood have you been carrying?',
                'How do you feel once everyone else has gone home?',
            ],
        },
    ],
};
