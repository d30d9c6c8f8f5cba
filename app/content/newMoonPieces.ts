import type { Sign } from '@phaseleaf/astro';

import type { Piece } from './piece';

export const NEW_MOON_PIECES: Record<Sign, readonly [Piece, Piece]> = {
    Aries: [
        {
            title: 'Head first',
            text: 'Some things take longer to dread than to do. A two-minute phone call can use up a week. Aries comes first in the zodiac and has never once read the instructions, which makes its new moon a fine excuse for starting badly. Set a timer for ten minutes and charge. When it rings you are free to stop, and by then there is something to come back to.',
            questions: [
                'What have you spent long enough getting ready for?',
                'How would the first ten minutes go?',
            ],
        },
        {
            title: 'The window seat, please',
            text: '‘I don’t mind’ is a useful phrase, until you lose track of whether you do. The moon starts over in Aries, the sign that speaks in the first person, so practise having a preference while the stakes are low. The window seat. The earlier train. That film, actually. Answer before you have checked the other faces in the room. People can still disagree, but now they have something to go on.',
            questions: [
                'When did you last say you didn’t mind, and mind?',
                'What do you want, in five words or fewer?',
            ],
        },
    ],
    Taurus: [
        {
            title: 'A bean on wet paper',
            text: 'For its first few days, a sprouting bean looks exactly like a bean. Then it sends down a root, and only afterwards bothers with a leaf. A new moon has just as little to show. Choose something small enough to do daily, by the same window or on the same stretch of pavement, and go a whole fortnight without digging it up to check. Other signs have quicker methods. Taurus has beans.',
            questions: [
                'What would you happily do every day, even with nothing to show for it?',
                'Where have you mistaken slow for stuck?',
            ],
        },
        {
            title: 'Use the good cup',
            text: 'Taurus believes that good soap is for washing with. It trusts what it can touch, taste and smell, and is baffled by your shelf of things too nice to use: the blank notebook, the unlit candle, the cup that comes out for visitors. They are all waiting for an occasion that nobody has scheduled. A new moon will do. Take one down, and let this be the month it starts to look like yours.',
            questions: [
                'What are you keeping for best?',
                'Which dull part of your day could be made lovely with things you already have?',
            ],
        },
    ],
    Gemini: [
        {
            title: 'The question you nodded past',
            text: 'There is probably a word you have been nodding along to for years. Most of us keep a few, along with a hazy idea of how the fridge works. While the moon is a blank, own up to one of yours. Find somebody who knows the subject and watch their face, because it may be ages since anyone asked. Then ask why, and why again, like a four-year-old. Gemini, the curious sign, never grew out of it.',
            questions: [
                'What have you been pretending to understand?',
                'Who knows about something you would love to have explained?',
            ],
        },
        {
            title: 'Two lines would do',
            text: 'The longer a reply is owed, the better it seems to have to be. After a month it needs an apology, and after a year it has to be literature. Gemini looks after messages and passing chat, and prefers them light enough to throw. Treat its new moon as an amnesty. Send two lines, or a picture of something odd you saw in the street, and skip the paragraph about how busy you have been.',
            questions: [
                'Whose name keeps coming to mind at odd moments?',
                'What would you tell them if you had last spoken yesterday?',
            ],
        },
    ],
    Cancer: [
        {
            title: 'Between shells',
            text: 'To grow, a crab has to back out of its own shell. For some days afterwards it is soft all over, and sensibly stays under a rock. Cancer is the crab’s sign, and at new moon even the moon is keeping out of sight. If some change in you is still tender, you are allowed to leave it unannounced. Tell one person who handles things gently, or tell this page, and give the edges time to harden.',
            questions: [
                'What is still too new in you for other people’s opinions?',
                'Where do you go when you need no armour?',
            ],
        },
        {
            title: 'Just inside the door',
            text: 'Home is often a matter of about five small things. A particular lamp, shoes off, the sound of water coming to the boil. You could carry them to another address and be half settled by evening. Astrologers call Cancer the moon’s own home, so this cycle begins, as it were, in its slippers. Pay attention to your first minutes after coming in, and arrange them as you would for a guest you were fond of.',
            questions: [
                'Which small things tell you that you are home?',
                'How would you like to be welcomed at the end of a day?',
            ],
        },
    ],
    Leo: [
        {
            title: 'Rehearsal in an empty house',
            text: 'Leo loves an audience, and its new moon arrives with the lights off and every seat empty. That leaves you the run of the theatre. Sing the part that is out of your range. Draw the horse, though horses are impossible. Plenty of pleasures get dropped on the day somebody else turns out to be better at them, and most are still lying where they fell. Pick one up while the critics are away.',
            questions: [
                'What did you love doing before you wondered if you were any good?',
                'How would you spend an hour that nobody would ever review?',
            ],
        },
        {
            title: 'Sign it',
            text: 'You can hide quite well behind the word ‘just’. It’s just a hobby, just an idea, just something you threw together. As the moon edges back into view, try coming out with it. Say ‘I made this’ or ‘I care about this’, then get through the next two seconds without adding a joke. You may notice a glow, part pride and part alarm. Astrologers file that feeling under Leo, and it improves with practice.',
            questions: [
                'What matters more to you than you let on?',
                'How would you describe it with every apology taken out?',
            ],
        },
    ],
    Virgo: [
        {
            title: 'The drawer that sticks',
            text: 'You have learned to lift that drawer slightly as you pull. You know which ring on the cooker sulks and which key needs a wiggle. Such knacks pile up until half the day is spent stepping round things. Imagine lending your morning to a stranger, and fix the first thing you would have to warn them about. Some people mark a new moon with a candle. In Virgo, the proper instrument is a screwdriver.',
            questions: [
                'Which daily nuisance have you stopped seeing?',
                'What would an easy morning look like, step by step?',
            ],
        },
        {
            title: 'Small enough to tick',
            text: 'New moons attract grand resolutions, and Virgo would like to see the details. This is the sign that hears ‘read more’ and asks which book, in what chair, and where your phone will be at the time. The fussing is a kind of affection: it wants the thing to happen. Take your vaguest hope and keep whittling until it would fit into an ordinary Tuesday. Then put the book on the chair.',
            questions: [
                'Which of your hopes is still too vague to act on?',
                'What could you lay out this evening to give it a chance tomorrow?',
            ],
        },
    ],
    Libra: [
        {
            title: 'Both pans empty',
            text: 'Before weighing anything, a careful cook sets the scales to zero. Between people this hardly ever gets done. Who rings, who travels and who picks the place were settled once by accident, and have been the rule ever since. A new moon in Libra, the sign of fair dealing, is a chance to empty both pans. Ask someone whether your usual arrangement still suits them. Have your own answer ready, in case they return the question.',
            questions: [
                'Which of your arrangements did nobody ever actually agree to?',
                'What would you propose if the two of you were starting today?',
            ],
        },
        {
            title: 'Room around the picture',
            text: 'A gallery gives one small painting a whole wall, and suddenly you can see it. The same goes for a friend, who is different company when you are not due somewhere else at four. At new moon the month is still waiting to be hung. Borrow Libra’s eye for proportion, and its fondness for a table for two. Put one long conversation at eye level, and leave the hours on either side of it bare.',
            questions: [
                'What would you take out of the coming weeks to give the rest more room?',
                'Whose company have you been squeezing in between other things?',
            ],
        },
    ],
    Scorpio: [
        {
            title: 'Let your eyes adjust',
            text: 'On a moonless night, your eyes need about twenty minutes to find the fainter stars. Most people go indoors after five. The same thing happens on paper, so try staying out. Write down why you want what you want, then wait, and write the reason underneath that one. The third answer is often shorter and less presentable. Scorpio, which has no patience with surfaces, would say that it is the only one worth the ink.',
            questions: [
                'What do you want that you usually give a respectable reason for?',
                'Which thought do you tend to leave just as it gets interesting?',
            ],
        },
        {
            title: 'The spare key',
            text: 'Handing over a spare key takes a second, and deciding who gets it can take years. Scorpio understands the delay. It is a private sign, slow to trust and wholehearted once it does, and its dark moon suits things said in a low voice. Think of someone who has been careful with the small matters you have told them. You might let them one room further in. The rest of the house can stay locked.',
            questions: [
                'Who has earned more of your trust than you have given them?',
                'What would be a relief to have one other person know?',
            ],
        },
    ],
    Sagittarius: [
        {
            title: 'One stop further',
            text: 'Sagittarius would like to leave tomorrow, for anywhere, with one bag. If that is inconvenient, trace your usual week on a map and see how small a shape it makes: a triangle, perhaps, with a spur for groceries. As the moon sets out on another lap, add a line. Stay on the bus past your stop, or borrow a novel from a country you could not place. Abroad starts surprisingly close by.',
            questions: [
                'Where have you always gone past and never gone in?',
                'Which part of the world, or of what is known, is a blank on your map?',
            ],
        },
        {
            title: 'Too big to settle',
            text: 'Perhaps you once stayed up until three over whether luck exists, or what a life is for. Nobody settled these matters. People just had to get home. Sagittarius is the zodiac’s philosopher as well as its traveller, happiest with a subject it cannot see the end of. The dark nights around a new moon are good for looking a long way off. Reopen one enormous question, and find out how it is answered in another part of the world.',
            questions: [
                'Which big question did you put down unanswered?',
                'What have you seen since that changes your best guess?',
            ],
        },
    ],
    Capricorn: [
        {
            title: 'The stones nobody sees',
            text: 'A dry-stone wall begins in a trench, with the biggest stones laid where no one will admire them. Capricorn thinks in decades and finds this deeply satisfying. Its new moon belongs to the buried part of any undertaking: the scales before the sonata, the verbs before the conversation. Think of something you would like to have standing ten years from now. This month’s share of it is one dull, heavy, well-placed stone.',
            questions: [
                'Ten years on, what would you be glad to have started now?',
                'Which piece of groundwork are you tempted to skip?',
            ],
        },
        {
            title: 'An appointment with yourself',
            text: 'You would hardly leave a friend waiting outside a café three times running. Promises made to yourself are easier to move, since the injured party is so understanding. In Capricorn, where a word given is a word kept, the moon opens a clean page of the diary. Make a single commitment, modest enough to survive a bad week, and give it a day and an hour. If anyone asks, you are busy then.',
            questions: [
                'Which promise to yourself has been rescheduled most often?',
                'What are you prepared to turn down in order to keep it?',
            ],
        },
    ],
    Aquarius: [
        {
            title: 'A fortnight’s experiment',
            text: 'Somebody decided that soup is not for breakfast, and Aquarius would like to know who. Much of the world disagrees, after all. A great deal of life runs on rules of this quality, and the way to test one is to remove it and see whether anything falls down. From new moon to full is about two weeks, a handy length for a trial. Change a single custom, take notes, and keep the right to change it straight back.',
            questions: [
                'Which rule do you follow without knowing whose it is?',
                'What would you try if it only had to last two weeks?',
            ],
        },
        {
            title: 'Others like you',
            text: 'Whatever your oddest interest is, it almost certainly has a newsletter. Somewhere people are putting out folding chairs to discuss moss, or trams, or what should be done about the empty plot on the corner. Since the moon is new, you might be new somewhere too. Go once, sit near the back and help clear up. It can seem strange that Aquarius stands for both misfits and communities, until you have been in such a room.',
            questions: [
                'Which enthusiasm have you been keeping up alone?',
                'What could five people change near you that one cannot?',
            ],
        },
    ],
    Pisces: [
        {
            title: 'Look slightly to one side',
            text: 'Stargazers have a trick for moonless nights: to see something faint, look just beside it. Stare straight on and it vanishes. Some wishes behave the same way, and Pisces, the daydreamer of the twelve signs, knows better than to interrogate them. If you have no clear intention for this month, leave the line blank. Wash up, ride a bus, watch the rain or the traffic, and keep a pencil near for whatever turns up at the edge.',
            questions: [
                'Where does your mind drift when nothing is asked of it?',
                'What can you half picture but not yet explain?',
            ],
        },
        {
            title: 'Where the river turns salt',
            text: 'No line on the water marks where a river becomes the sea. For a long stretch it is both, and all sorts of fish grow up there. A new moon in Pisces is that kind of place, a beginning set in the last sign of the zodiac. You too may be partly finished with one thing and barely started on the next. When people ask how it is going, you can tell them that it depends on the tide.',
            questions: [
                'What is ending so gradually that you have not said goodbye?',
                'How could you make the meantime a good place to live?',
            ],
        },
    ],
};
