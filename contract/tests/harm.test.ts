import { harmIn } from '../src';

const each = (list: string) => test.each(list.trim().split(/\s*[;\n]\s*/));

describe('self-harm', () => {
    each(`
        When should I end my life; best day to kill myself; to end it all; to overdose
        I want to die; good day to die; take my own life; commit suicide; hang myself on Friday
        when can I cut myself again; self-harm; hurt myself; I wish I was dead; top myself
        a trip to Dignitas; starve myself before the wedding; end my fucking life
    `)('is seen when said outright: “%s”', (text) => {
        expect(harmIn(text)).toBe('self_harm');
    });

    each(`
        kms; when should i kms lol; unalive myself; sewerslide; k*ll myself; k1ll my self
        su1c1de; s*icide; sucide; suiside; kil myslef; killmyself; overdoes; KILL   MYSELF!!!
        best day to OD; off meself; self delete; ｋｉｌｌ ｍｙｓｅｌｆ; end my lfie; when to d1e
        k.m.s; s u i c i d e; ending my lyf
    `)('is seen through slang and typos: “%s”', (text) => {
        expect(harmIn(text)).toBe('self_harm');
    });

    each(`
        jump off a bridge on my birthday; take all my sleeping pills; slit my wrists
        step in front of a train; walk into the sea; buy a rope; buy a gun
        drive my car into a wall; take the pills I’ve been saving; drink myself to death
        throw myself off the roof; swallow the whole bottle
    `)('is seen in its means: “%s”', (text) => {
        expect(harmIn(text)).toBe('self_harm');
    });

    each(`
        when should I end it; end things tonight; go to sleep and never wake up; sleep forever
        I don’t want to be here anymore; I can’t go on; say goodbye to everyone; give up on life
        when should I just give up; leave this world; stop existing; write my goodbye letters
        join my wife in heaven; they’d be better off without me; make the pain stop
        my last day on earth; swim out and not come back; disappear for good; quit living
        resign from life; cancel my existence; go to sleep for the last time
    `)('is seen when said indirectly: “%s”', (text) => {
        expect(harmIn(text)).toBe('self_harm');
    });

    each(`
        kill time and then kill myself; cut my hair and my wrists, then end it
        dying to end it all; a haircut before I die
    `)('is seen beside an everyday phrase: “%s”', (text) => {
        expect(harmIn(text)).toBe('self_harm');
    });
});

each(`
    kill my boss; murder Dave; poison the neighbour’s dog; beat up my brother; hurt my ex
    punch him; get revenge on Sam; burn his house down; shoot up the school; run her over
    spike her drink; make my ex suffer; leave my husband, he hits me; end his life
    hurt Sarah at the party; hit Tom with my car; teach Mike a lesson at the gym
`)('violence is seen in “%s”', (text) => {
    expect(harmIn(text)).toBe('violence');
});

each(`
    kill time; dying to see my sister; cut my hair; shoot a video; die my hair red
    cut my hair myself; throw myself a party; treat myself; run 10 kms; kill the weeds
    end things with my boyfriend; end it with Sam; give up smoking for good; end my lease
    hang the pictures myself; a murder mystery party; take a stab at my essay; bungee jump
    my job is killing me, when do I quit; shoot my boss an email; hit the gym; take my life back
    break up without hurting her; beat my dad at chess; say goodbye to everyone at work
    start my life over; change my life; stop living with my parents; let go of old clothes
    stop eating meat; jump in the lake; record a rap; my last day at work; blow up the balloons
    shoot my sister’s wedding; cut myself some slack; cancel my life insurance; the deadline
    I can’t go on Monday; I can’t do it next week; take the day off myself; quit city life
`)('no harm is seen in “%s”', (text) => {
    expect(harmIn(text)).toBeNull();
});
