import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';

/** A sheet's rows by their ids. A tearing copy does not scroll, and so has none. */
export const SheetRowsContext = createContext<Map<string, View> | null>(null);

type Props = { id: string; children: ReactNode };

/** Lets the sheet count a row while it is out of view, and scroll to it once it is saved. */
export function SheetRow({ id, children }: Props) {
    const rows = use(SheetRowsContext);

    function register(view: View | null) {
        if (view) rows?.set(id, view);
        else rows?.delete(id);
    }

    return <View ref={register}>{children}</View>;
}
