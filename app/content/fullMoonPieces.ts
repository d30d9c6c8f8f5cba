import type { Sign } from '@phaseleaf/astro';

import type { Piece } from './piece';

export const FULL_MOON_PIECES: Record<Sign, readonly [Piece, Piece]> = {
    Aries: [
        {
            title: 'It was never about the spoon',
            text: 'If you have lately lost your temper with a spoon, the spoon may be innocent. Annoyance that is kept waiting tends to leave by the nearest exit. At this full moon, blunt Aries faces a sun in well-mannered Libra, much as what you felt faces what you said. Follow the irritation back to where it came in. There is usually one plain sentence sitting there, and it can be spoken at ordinary volume.',
            questions: [
                'What were you really cross about?',
                'How would you put it if you were neither shouting nor being nice?',
            ],
        },
        {
            title: 'Credit for nerve',
            text: 'Courage is hard to recognise from inside, where it mostly feels like a dry mouth. That makes your own easy to miss. Aries, the ram, cares far more about the leap than the landing, and its full moon is a good light for going back over the month on those terms. You asked, or objected, or walked in alone. Count every attempt, including the one that still makes you wince. Count that one twice.',
            questions: [
                'When were you braver than anyone could tell?',
                'Which attempt are you glad you made, however it turned out?',
            ],
        },
    ],
    Taurus: [
        {
            title: 'The bull lies down',
            text: 'The bull of Taurus spends much of its day lying in a field, going over what it has already eaten. There are worse ways to spend a full moon, when the disc itself has nothing left to add. Something you once wanted badly is now so familiar that you walk past it: a door key, a decent pillow, a voice on the phone. Before you get up to fetch anything more, enjoy it a second time.',
            questions: [
                'What do you have now that you once longed for?',
                'How can you tell when you have had enough of a good thing?',
            ],
        },
        {
            title: 'Heels in the ground',
            text: 'Holding on has served you well. It is how the old friendships lasted and why that coat is still going. The trouble is that a treasure and a stale opinion feel much the same in a closed fist. Open yours under this full moon and look at a position you have long defended. If the reason for it has gone, take the whole waning fortnight to climb down. Even stubborn Taurus will move, provided nobody is pushing.',
            questions: [
                'Where are you standing firm mostly because you have stood there so long?',
                'What has proved worth every year you have kept it?',
            ],
        },
    ],
    Gemini: [
        {
            title: 'A face, or a hare',
            text: 'Some people look at the full moon and see a face. Others, raised on different stories, see a hare, and the grey patches oblige them both. Gemini, being twins, keeps two versions of everything. Take a recent episode that you have told often enough to polish, and tell it again as the other person might, using all the same facts. You can keep your hare afterwards. It is just hard to stop seeing the face.',
            questions: [
                'Which detail do you leave out when you tell your side?',
                'How might the story begin if someone else were telling it?',
            ],
        },
        {
            title: 'After all that talk',
            text: 'Gemini pockets every word it meets, and by full moon the pockets are bulging. Think how many have come your way in a fortnight: messages, headlines, half a stranger’s phone call. Now, without looking anything up, write down the two or three remarks you can still remember, and who made them. They may have seemed like nothing at the time. Your memory has been editing all along, and it has its reasons.',
            questions: [
                'Which sentence from the past two weeks has stayed with you?',
                'What could you stop listening to and never miss?',
            ],
        },
    ],
    Cancer: [
        {
            title: 'The high-water mark',
            text: 'On most coasts the tide runs higher around full moon, and can leave things that have been at sea for years. Memory can do likewise. A smell on a staircase, and you are nine again. Walk the line and see what has washed in. Some of it is worth taking home, and some only needs turning over once before the water has it back. Anything too tender to face can be approached as Cancer the crab would, sideways.',
            questions: [
                'Which memory has come back lately without being sent for?',
                'What from the place you grew up do you want to keep alive?',
            ],
        },
        {
            title: 'Your turn to be fed',
            text: 'Perhaps you know just how several people take their tea. It is the sort of knowledge Cancer prizes, as the sign that shows love by looking after. Yet the moon gets this full purely by receiving, and nobody thinks less of it. The next time someone offers to carry, cook or listen, catch the ‘I’m fine’ before it gets out. Sit down. Let them do it their way, even if they use the wrong pan.',
            questions: [
                'What kind of care do you give easily and find hard to accept?',
                'Who would be pleased to be asked for help?',
            ],
        },
    ],
    Leo: [
        {
            title: 'Take the bow',
            text: 'The moon’s surface is about as dark as a worn road, and look what it does with a little attention. In Leo, the sign of the performer, it makes no apology for the effect. Compare your handling of the last compliment you were paid. If you argued, or passed the credit on like a hot plate, go back and accept it in private. Write it out word for word. Consider that they may simply have been right.',
            questions: [
                'What praise did you wave away that you would like to keep?',
                'Which recent effort of yours deserved a round of applause?',
            ],
        },
        {
            title: 'Turn the spotlight round',
            text: 'A full moon flatters everything it lands on, even the bins. Leo at its best has the same gift: for all the talk of vanity, this is the big-hearted sign, first on its feet when a friend takes the stage. Someone you know has been doing something well for so long that people have stopped remarking on it. Make a fuss. Be specific, go slightly too far, and if possible do it in front of others.',
            questions: [
                'Whom do you admire without ever having said so?',
                'Who first made you feel worth watching, and how?',
            ],
        },
    ],
    Virgo: [
        {
            title: 'From across the room',
            text: 'Whoever knitted the jumper can always find the dropped stitch. Everyone else sees a jumper. The full moon itself is scarred from edge to edge, and owes its reputation entirely to distance. So prop up the thing you keep correcting and walk to the far wall. Virgo’s eye for detail is what made it good, and can now be given the evening off. You may have been finished since last week.',
            questions: [
                'Which flaw is visible only to you?',
                'What would you call finished if a friend had made it?',
            ],
        },
        {
            title: 'What did not go wrong',
            text: 'Upkeep leaves very little evidence. The plant is still alive, the towels are clean, the form went in on time, and at the end of it you wonder where the days went. Virgo is the patron of such chores, so use its full moon to take an inventory. List everything you kept running these past two weeks, down to the smallest errand. Then read it through like a good editor, and strike out one that need never be done again.',
            questions: [
                'What runs smoothly because you see to it?',
                'Which chore has outlived its purpose?',
            ],
        },
    ],
    Libra: [
        {
            title: 'What the scales already know',
            text: 'Two weeks of small yeses have added up, and tonight there is enough light to count them. Libra is the sign of give and take, so this moon tends to show where you have been carrying the heavier end. Nothing needs settling tonight. Notice the weight, and who might share it.',
            questions: [
                'Where did you keep the peace at your own cost?',
                'What would a fair share look like this week?',
            ],
        },
        {
            title: 'Two good answers',
            text: 'A full moon rises at about the time the sun sets, and for a few minutes the two hang level, like pans on a balance. Libra, which can see the merit in both sides of anything, would love to stay there. The sky tips anyway. If you have been weighing a choice until the columns match, you may simply have two good answers and a dislike of disappointing either. Pay the runner-up a handsome compliment, and see it to the door.',
            questions: [
                'What would you be sorriest to give up by choosing?',
                'Whose approval have you been adding to the scales?',
            ],
        },
    ],
    Scorpio: [
        {
            title: 'A shade of green',
            text: 'Moonlight drains the colour from most things, but you may still make out a little green. Somebody’s good news arrived, you said the right words, and something underneath went tight. Scorpio is the sign that turns such stones over, and it is never shocked by what lives there. While the moon is full, get a proper look. You would hardly swap for their whole life, relatives and all. Envy is usually after one detail, and nobody else need know which.',
            questions: [
                'Whose good news was hardest to hear?',
                'Which part of it, exactly, did you wish were yours?',
            ],
        },
        {
            title: 'An old sting',
            text: 'Scorpio never throws a feeling away, and its grudges are beautifully preserved. Most of us own at least one of museum quality. Years on, you still have the exact words, the room, what everyone was wearing. Bring it up from the cellar into the light of the full moon, and check whether it still hurts or you only remember that it did. Forgiving is a separate matter, and optional. You could just stop dusting it.',
            questions: [
                'Which old argument are you still winning in your head?',
                'What has that hurt been protecting?',
            ],
        },
    ],
    Sagittarius: [
        {
            title: 'The size of a fingertip',
            text: 'Low on the horizon, a full moon looks enormous. Hold out your arm, though, and the tip of your little finger covers it. Sagittarius enjoys both halves of this, being the sign of tall tales as well as the long view. If something has been looming over your rooftops, try telling it as you might in five years, to strangers, on a night train a long way from here. Note where they laugh.',
            questions: [
                'What has grown larger in your mind than it is in your life?',
                'Which part of this month might make a good story one day?',
            ],
        },
        {
            title: 'Corrections to the map',
            text: 'For more than a century, European maps showed California as an island. Someone walked there, and the maps went on being printed. A good theory is hard to give up. Full moon is the halfway mark of the month’s round trip, a place to sit and compare what you expected with what you found. If a coastline needs redrawing, do it as cheerfully as Sagittarius, who loves being right but loves travelling more. The correction is proof that you went.',
            questions: [
                'What were you sure of a year ago that you doubt today?',
                'Which belief have you only ever had second-hand?',
            ],
        },
    ],
    Capricorn: [
        {
            title: 'The view from the ledge',
            text: 'On a climb, all you can see is the next bit of rock. Capricorn, the goat, can go on like that for years, renaming each summit a foothill as soon as it gets there. With the whole slope lit by a full moon, turn round for once. Far below is something that used to frighten you and that you now do without thinking. Stay long enough to eat a sandwich. The mountain will keep.',
            questions: [
                'What is easy now that once seemed beyond you?',
                'Which milestone did you pass without stopping?',
            ],
        },
        {
            title: 'Closing time',
            text: 'Capricorn runs the kind of shop that opens on the dot, and people forget that it shuts on the dot too. Limits are how it has stayed reliable for so long. If you are known for coping, you may have been serving latecomers for years, and none of them is going to suggest that you stop. Even the moon, having reached full, does a little less each night. Decide on your hours, and turn the card on the door.',
            questions: [
                'Which favour has turned into a permanent duty?',
                'How would you spend an evening when nobody could call on you?',
            ],
        },
    ],
    Aquarius: [
        {
            title: 'Light to get home by',
            text: 'In the 1770s, a circle of friends in the middle of England took to meeting at full moon, so as to have light for the ride home. A potter, a doctor and an engine builder sat arguing over dinner about nearly everything. It was very Aquarius, the sign of friendship built on ideas. Think about who sits at your own table, however scattered or small it is, and which of your best thoughts began as one of theirs.',
            questions: [
                'Who leaves you thinking for days after you have talked?',
                'What do you bring to a group that it would otherwise lack?',
            ],
        },
        {
            title: 'The other way up',
            text: 'The moon is full for everyone at once, but the far north and the far south see it opposite ways up. Each could say the other has it wrong. Aquarius, the zodiac’s friendly outsider, is at ease with this arrangement. Tilting your head to see a thing the way your circle does is good manners for a minute and tiring for a year. Straighten up and report what it looks like from where you stand.',
            questions: [
                'Where do you disagree with the people you like best?',
                'Which oddity of yours have you finished apologising for?',
            ],
        },
    ],
    Pisces: [
        {
            title: 'Seas without water',
            text: 'Early astronomers took the moon’s dark plains for water and named them accordingly: the Sea of Clouds, the Sea of Nectar, the Bay of Rainbows. All are on show at full moon, and all are dry rock. Pisces, the sign of imagination, would keep the names regardless. If something has turned out plainer than you dreamed it, be gentle with the dreamer. What you pictured there is an accurate record of what you were thirsty for.',
            questions: [
                'What turned out differently from the way you had imagined it?',
                'Where else might the thing you hoped for be found?',
            ],
        },
        {
            title: 'Other people’s weather',
            text: 'You can walk into a room cheerful and come out carrying someone else’s bad afternoon. Pisces, the fish, is never quite sure where it stops and the water starts, and by full moon there has been a fortnight of soaking. Go through what you are feeling as you would the coats after a party, handing each back to its owner with affection. Then put on some music, and sit a while with whichever one is left.',
            questions: [
                'Whose mood have you been wearing?',
                'What do you feel once everyone else has gone home?',
            ],
        },
    ],
};
