import type { BirthPlace } from '@phaseleaf/astro';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Field, Loading, Row, Text } from '@/components/ui';
import { loadCityFinder, type City, type CityFinder } from '@/services/cities';

type Props = {
    /** Without these two, the field speaks of a birthplace. */
    label?: string;
    noMatchText?: string;
    place: BirthPlace | null;
    error?: string;
    onChange: (place: BirthPlace | null) => void;
};

const whereabouts = ({ region, country }: City) => [region, country].filter(Boolean).join(', ');

export function PlaceField({ label, noMatchText, place, error, onChange }: Props) {
    const { t } = useTranslation();
    const [query, setQuery] = useState('');
    const [finder, setFinder] = useState<{ find: CityFinder }>();
    const isSearching = !place && query.trim() !== '';
    const cities = isSearching ? finder?.find(query) : [];

    useEffect(() => {
        loadCityFinder().then((find) => setFinder({ find }));
    }, []);

    function type(text: string) {
        setQuery(text);
        onChange(null);
    }

    function choose(city: City) {
        Keyboard.dismiss();
        onChange({
            name: `${city.name}, ${whereabouts(city)}`,
            lat: city.lat,
            lon: city.lon,
            tz: city.tz,
        });
    }

    return (
        <>
            <Field
                label={label ?? t('birth.place')}
                placeholder={t('birth.placeHint')}
                autoCorrect={false}
                autoComplete="off"
                returnKeyType="search"
                value={place?.name ?? query}
                onChangeText={type}
                error={error}
            />
            {!cities && <Loading label={t('common.loading')} />}
            {isSearching && cities && (
                <View>
                    {cities.map((city, index) => (
                        <Row
                            key={index}
                            icon="map-pin"
                            title={city.name}
                            detail={whereabouts(city)}
                            onPress={() => choose(city)}
                        />
                    ))}
                    <Text variant="small" color="muted">
                        {cities.length > 0
                            ? t('birth.placeCredit')
                            : (noMatchText ?? t('birth.noPlace'))}
                    </Text>
                </View>
            )}
        </>
    );
}
