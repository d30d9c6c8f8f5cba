import type { Sign } from '@phaseleaf/astro';

import type { Piece } from './piece';

/** Each leads to something to begin, or to carry until the full moon. */
export const NEW_MOON_PIECES: Record<Sign, readonly [Piece, Piece]> = {
    Aries: [
        {
            title: 'Head first',
            text: 'The moon starts today with nothing. Its first attempt, an evening or two from now, will be a scratch of light that hardly anyone sees.\n\nStart like that. Ten minutes, done badly, before you feel ready. You have until the full moon to make it rounder.',
            questions: [
                'What have you spent long enough getting ready for?',
                'How would the first ten minutes go?',
            ],
        },
        {
            title: 'The window seat, please',
            text: '‘I don’t mind’ is a useful phrase, until you lose track of whether you do. The new moon is going along so closely with the sun that nobody can make it out. It becomes visible by moving a little apart.\n\nAries speaks in the first person, so state one preference a day while the stakes are low. The window seat. The earlier train. That film, actually. By the time the moon is full, people may be able to see your outline.',
            questions: [
                'When did you last say you didn’t mind, and mind?',
                'What do you want, in five words or fewer?',
            ],
        },
    ],
    Taurus: [
        {
            title: 'A bean on wet paper',
            text: 'Put a bean on wet paper tonight, and you will have two things with nothing to show: the bean and the moon. In three days or so, each should have managed a thin white curve. In two weeks, one will be full and the other may have leaves.\n\nStart a third thing alongside them, small enough to do daily, and expect it to go no faster than they do. Other signs have quicker methods. Taurus has beans.',
            questions: [
                'Where have you mistaken slow for stuck?',
                'What would you happily do every day, even with nothing to show for it?',
            ],
        },
        {
            title: 'Use the good cup',
            text: 'The blank notebook, the unlit candle, the cup that comes out for visitors: all too nice to use. Meanwhile the sky has used up the whole of the last moon, down to the rim, and today it starts on another.\n\nTake one thing off the shelf. Use it every day while this moon fills, until it looks like yours.',
            questions: [
                'What are you saving for a special occasion?',
                'Where in your day would something lovely do the most good?',
            ],
        },
    ],
    Gemini: [
        {
            title: 'The question you nodded past',
            text: 'Why is a new moon dark? Many people would say that the Earth’s shadow is on it. In fact it stands between us and the sun, with its lit side facing away. You can live under the moon for fifty years and never quite like to ask.\n\nMost of us keep a few blanks like that, and nod along. Choose one of yours and have it filled in by the time the moon is. Find somebody who knows, and watch their face. It may be ages since anyone asked.',
            questions: [
                'What have you been pretending to understand?',
                'Who could you ask before the moon is full?',
            ],
        },
        {
            title: 'Two lines would do',
            text: 'Notice of amnesty. The old moon having run out, all replies owed under it cease to be late. This includes the one that has waited a month and needs an apology, and the one that has waited a year and has to be literature.\n\nThe terms are as follows. Send two lines, or a picture of something odd you saw in the street. Omit the paragraph about how busy you have been. The offer is made in Gemini, the sign of messages, and closes at the full moon.',
            questions: [
                'Whose name keeps coming to mind at odd moments?',
                'What would you tell them if you had last spoken yesterday?',
            ],
        },
    ],
    Cancer: [
        {
            title: 'Between shells',
            text: 'To grow, a crab has to back out of its shell. For some days afterwards it is soft all over, and stays under a rock. The moon, too, makes its new start out of sight.\n\nIf some change in you is still tender, leave it unannounced. Tell this page. Carry it quietly, and let it show no faster than the moon does.',
            questions: [
                'What is still too new in you for other people’s opinions?',
                'Where do you go when you need no armour?',
            ],
        },
        {
            title: 'Just inside the door',
            text: 'Go out after dark tonight, leaving one lamp on, and walk just far enough to look back. There is no moon to compete with it. On nights like this, for most of history, a small yellow square was how people found their way in.\n\nAstrologers call Cancer the moon’s own home, and this time it sets out from there. Come back in slowly, noticing the first minute: the shoes, the switch, the smell. Choose one thing that would make it a better welcome, and do it every evening.',
            questions: [
                'Which small things tell you that you are home?',
                'How would you like to be welcomed at the end of a day?',
            ],
        },
    ],
    Leo: [
        {
            title: 'Rehearsal in an empty house',
            text: 'Leo loves an audience, and its new moon arrives with the lights off and every seat empty. That leaves you the run of the theatre. Sing the part that is out of your range. Draw the horse, though horses are impossible.\n\nPlenty of pleasures get dropped on the day somebody else turns out to be better at them, and most are still lying where they fell. Pick one up. The lights take two weeks to come on, and until then it is only a rehearsal.',
            questions: [
                'What did you love doing before anyone was judging?',
                'How would you spend an hour that nobody would ever review?',
            ],
        },
        {
            title: 'Just a sliver',
            text: 'It’s just a hobby. It’s just an idea. It’s just something I threw together.\n\nIn an evening or two the moon will bring out the thinnest thing it ever makes, and in many countries people will climb to the rooftops to look for it, and call the neighbours when they do. Nobody says that it is just a sliver. Bring out your own small beginning in that spirit, and see if you can get from here to the full moon without the word.',
            questions: [
                'What matters more to you than you let on?',
                'How would you describe it with every apology taken out?',
            ],
        },
    ],
    Virgo: [
        {
            title: 'The drawer that sticks',
            text: 'On a night with no moon you cross your home by memory, and find out how much you have memorised. Lift that drawer as you pull. Wiggle that key. Step over the box that was only going to be there for a day.\n\nList three such things, and have them right by the time there is moonlight to see them by. Some people mark a new moon with a candle. In Virgo, the proper instrument is a screwdriver.',
            questions: [
                'Which daily nuisance have you stopped seeing?',
                'How would an easy morning go, step by step?',
            ],
        },
        {
            title: 'Divide by fourteen',
            text: '‘I am going to read more.’ Which book? ‘The long one.’ In what chair? ‘That one, I suppose.’ And where will your phone be? Virgo’s fussing is a kind of affection: it wants the thing to happen.\n\nThe new moon has a large plan too, to get from nothing to full, and goes about it in fourteen or so small helpings. Divide yours by fourteen. Then put the book on the chair.',
            questions: [
                'Which of your hopes is still too vague to act on?',
                'How big is one day’s share of it?',
            ],
        },
    ],
    Libra: [
        {
            title: 'Both pans empty',
            text: 'Before weighing anything, you set the scales to zero. The moon does it every month, and today it reads exactly nothing. Between people this hardly ever gets done. Who calls, who travels and who picks the place were settled once by accident, and have been the rule ever since.\n\nAsk someone whether your usual arrangement still suits them, and have your own answer ready. Then try it another way until the full moon, when there will be something to weigh.',
            questions: [
                'Where are you keeping to a deal that nobody made?',
                'What would you propose if the two of you were starting today?',
            ],
        },
        {
            title: 'Room around the picture',
            text: 'A friend is different company when you are not due somewhere else at four. To see what room does for a thing, look low in the west after sunset, two or three evenings from now. The young moon is a very small picture on a very large wall, and you will look at nothing else.\n\nBefore it fills, and your calendar with it, hang one conversation that way. Choose the person, and leave the hours on either side bare.',
            questions: [
                'Whose company have you been squeezing in?',
                'What could you drop to give them more room?',
            ],
        },
    ],
    Scorpio: [
        {
            title: 'Let your eyes adjust',
            text: 'With no moon, these are the darkest nights of the month. Go out in one, turn your back on the lamps, and wait. Your eyes need about twenty minutes to find the fainter stars. Most people go in after five.\n\nThen try staying out that long on paper. Write down why you want what you want, and wait, and write the reason underneath that one. The third answer is often shorter and less presentable. Keep that one by you as the light comes back.',
            questions: [
                'What do you want, underneath the respectable reason?',
                'How would the next two weeks change if you admitted it?',
            ],
        },
        {
            title: 'The spare key',
            text: 'Nobody can see the moon tonight, and nobody doubts it. It has come back so many times that we print the date in advance. Trust has never been made of anything else.\n\nSomeone in your life has kept coming back like that. As the moon lets more of itself be seen, let that person one room further in. They have earned a key.',
            questions: [
                'Who has earned more trust than you have given them?',
                'What would be a relief to have one other person know?',
            ],
        },
    ],
    Sagittarius: [
        {
            title: 'One stop further',
            text: 'Leave home as usual, by the usual bus or the usual street. You have company: the moon sets out today too, and each dusk will find it one stop further from the sun, until it has reached the other side of the sky.\n\nTravel at its rate. Where you always get off or turn, go on one stop, and next time one more, until you cannot name the corner. Abroad starts surprisingly close by. At the full moon, the two of you can compare notes.',
            questions: [
                'Where have you always gone past and never gone in?',
                'When could you go, and with whom?',
            ],
        },
        {
            title: 'Too big to settle',
            text: 'Astronomers call the nights around a new moon ‘dark time’, and save them for the faintest and most distant things. Whatever is near and bright can be studied any night.\n\nPerhaps you once stayed up until three over whether luck exists, or what a life is for. Nobody settled it. People just had to get home. If the sky is clear, go and stand under it and take the question up again. Keep it open until the moon is too bright to see that far.',
            questions: [
                'Which big question did you put down unanswered?',
                'How has your best guess changed since then?',
            ],
        },
    ],
    Capricorn: [
        {
            title: 'The stones nobody sees',
            text: 'Think of something you would like to have standing in ten years. Tonight it looks just as the moon does, and every full moon you ever stopped to admire began on a night like this one.\n\nThe first part of the work is done in the dark. Lay one dull, heavy, well-placed stone, and leave the shining for later.',
            questions: [
                'Ten years on, what will you be glad you started?',
                'Where are you tempted to skip the groundwork?',
            ],
        },
        {
            title: 'An appointment with yourself',
            text: 'In early Rome, a priest watched for the first sliver of the new moon and called it out to the people. That day was the Kalends, when debts fell due, and it gave us the word ‘calendar’.\n\nConsider this moon called. The debt now due is a promise to yourself, the easiest kind to put off, since the lender is so understanding. Give it a day and an hour before the moon is full. If anyone asks, you are busy then.',
            questions: [
                'Which promise to yourself keeps being postponed?',
                'When exactly will you keep it, and instead of what?',
            ],
        },
    ],
    Aquarius: [
        {
            title: 'A fortnight’s experiment',
            text: 'Somebody decided that soup is not for breakfast, and Aquarius would like to know who. A great deal of life runs on rules of this quality, and the way to test one is to remove it and see whether anything falls down.\n\nA trial needs a timer, and one has just been set overhead. It shows empty today, half in a week and full in two. Change a single custom until the moon is round, take notes, and keep the right to change it straight back.',
            questions: [
                'Which rule do you follow without knowing whose it is?',
                'What would you try if it only had to last two weeks?',
            ],
        },
        {
            title: 'Others like you',
            text: 'You may have been caring about something alone: moss, or old maps, or the empty ground on the corner. The moon can raise a tide alone, too. But today it lines up with the sun, and for a few days the sea will climb higher. Neither has become any stronger. They are only pulling the same way.\n\nSomewhere, people are putting out folding chairs to discuss your very subject. Find them before this moon is full. Go once, sit near the back and add your pull.',
            questions: [
                'Which enthusiasm have you been keeping up alone?',
                'Where near you could five people do what one cannot?',
            ],
        },
    ],
    Pisces: [
        {
            title: 'Look slightly to one side',
            text: 'Stargazers have a trick for moonless nights like this one: to see something faint, look just beside it. Stare straight on and it vanishes. Go out and try it on the dimmest star you can find.\n\nSome wishes behave the same way. If you have no clear one for this moon, carry a pencil instead. Wash the dishes, ride a bus, watch the rain or the traffic, and write down whatever turns up at the edge. Do it soon, before the nights get bright.',
            questions: [
                'Where does your mind drift when nothing is asked of it?',
                'What can you half picture but not yet explain?',
            ],
        },
        {
            title: 'Where the river turns salt',
            text: 'The old moon thinned until it was gone. The new one has not appeared. For a little while the sky is like that stretch of a river which is already salt, and not yet sea.\n\nYou may be partly finished with one thing and barely started on the next. Choose what to bring with you from upstream. The rest can arrive with the light.',
            questions: [
                'Where in your life are you between two things?',
                'How could you make the meantime a good place to live?',
            ],
        },
    ],
};
