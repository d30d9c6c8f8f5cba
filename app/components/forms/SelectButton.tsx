import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button, Dialog, Icon, Tappable, Text } from '@/components/ui';
import { space } from '@/theme';

type Props<Value> = {
    title: string;
    values: Value[];
    labelOf: (value: Value) => string;
    chosen: Value;
    onChoose: (value: Value) => void;
};

/** Shows the chosen value, and opens a list of them all. */
export function SelectButton<Value>({ title, values, labelOf, chosen, onChoose }: Props<Value>) {
    const { t } = useTranslation();
    const [isOpen, setOpen] = useState(false);

    function open() {
        Keyboard.dismiss();
        setOpen(true);
    }

    function choose(value: Value) {
        setOpen(false);
        onChoose(value);
    }

    return (
        <>
            <Button
                variant="soft"
                label={labelOf(chosen)}
                spokenLabel={`${title}, ${labelOf(chosen)}`}
                onPress={open}
            />
            {isOpen && (
                <Dialog
                    title={title}
                    dismissLabel={t('common.cancel')}
                    onDismiss={() => setOpen(false)}
                >
                    <View role="radiogroup">
                        {values.map((value) => (
                            <Tappable
                                key={labelOf(value)}
                                role="radio"
                                aria-checked={value === chosen}
                                onPress={() => choose(value)}
                                style={styles.option}
                            >
                                <Text
                                    variant="prose"
                                    color={value === chosen ? 'gold' : 'text'}
                                    style={styles.label}
                                >
                                    {labelOf(value)}
                                </Text>
                                {value === chosen && <Icon name="check" color="gold" />}
                            </Tappable>
                        ))}
                    </View>
                </Dialog>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    option: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        padding: space.sm,
    },
    label: { flex: 1 },
});
