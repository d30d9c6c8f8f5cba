import { useEffect, useEffectEvent, useRef } from 'react';

/** Calls `listener` after each change of `value`, and not for the first one. */
export function useOnChange(value: string, listener: (value: string) => void) {
    const lastValue = useRef(value);
    const notify = useEffectEvent(listener);

    useEffect(() => {
        if (value !== lastValue.current) notify(value);
        lastValue.current = value;
    }, [value]);
}
