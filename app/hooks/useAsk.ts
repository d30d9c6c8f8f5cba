import { localDate } from '@phaseleaf/astro';
import {
    askRequestSchema,
    harmIn,
    USUAL_WINDOW,
    type AskRequest,
    type Harm,
    type TopicId,
} from '@phaseleaf/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useAccount } from '@/contexts/AccountContext';
import { useClock } from '@/contexts/ClockContext';

/** The Ask form. An answer is given out only while the form still holds what it answers. */
export function useAsk() {
    const { api } = useAccount();
    const { zone, uses24Hours, today } = useClock();
    const client = useQueryClient();
    const [text, setText] = useState('');
    const [windowDays, setWindowDays] = useState(USUAL_WINDOW);
    const [problem, setProblem] = useState<string>();
    const [harm, setHarm] = useState<Harm | null>(null);
    const asking = useMutation({
        mutationKey: ['ask'],
        mutationFn: (request: AskRequest) => api.ask(request),
    });

    const isCurrent =
        asking.variables?.text === text && localDate(new Date(asking.submittedAt), zone) === today;
    const answer = isCurrent ? asking.data : undefined;
    const topicId = isCurrent ? asking.variables?.topicId : undefined;

    function send(changes: Partial<AskRequest>) {
        const request = { text, topicId, windowDays, zone, uses24Hours, ...changes };
        const harmMeant = harmIn(request.text);
        const invalid = harmMeant ? undefined : askRequestSchema.safeParse(request).error;
        setText(request.text);
        setWindowDays(request.windowDays);
        setHarm(harmMeant);
        setProblem(invalid?.issues[0].message);

        if (!invalid) Keyboard.dismiss();
        if (harmMeant || invalid) asking.reset();
        else asking.mutate(request);
    }

    // Asks are counted, so a tap that changes nothing sends nothing.
    return {
        text,
        setText,
        windowDays,
        problem,
        harm,
        answer,
        error: asking.error,
        busy: asking.isPending,
        submitSpoken: (spoken: string) => send({ text: spoken, topicId: undefined }),
        submit() {
            const isOnItsWay = client.isMutating({ mutationKey: ['ask'] }) > 0;
            if (!answer && !isOnItsWay) send({});
        },
        chooseWindow(days: number) {
            if (isCurrent && days !== windowDays) send({ windowDays: days });
            else setWindowDays(days);
        },
        chooseTopic(chosen: TopicId) {
            if (chosen !== answer?.topicId) send({ topicId: chosen });
        },
    };
}
