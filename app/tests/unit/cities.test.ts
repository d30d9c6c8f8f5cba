import { isZone } from '@phaseleaf/astro';
import fc from 'fast-check';

import { loadCityFinder, type City, type CityFinder } from '@/services/cities';
import table from '@/services/cities/cities.generated.json';
import { cityAt } from '@/services/cities/cityTable';

let find: CityFinder;
beforeAll(async () => {
    find = await loadCityFinder();
});

const labelOf = ({ name, region, country }: City) => `${name}, ${region}, ${country}`;
const namesFor = (query: string) => find(query).map(({ name }) => name);

describe('a name', () => {
    it('gives the place with its region, country, position and zone', () => {
        expect(find('Munich')[0]).toEqual({
            name: 'Munich',
            region: 'Bavaria',
            country: 'Germany',
            lat: 48.14,
            lon: 11.58,
            tz: 'Europe/Berlin',
        });
    });

    it.each([
        ['Sao Paulo', 'São Paulo'],
        ['tromso', 'Tromsø'],
        ['lodz', 'Łódź'],
        ['giessen', 'Gießen'],
        ['DİYARBAKIR', 'Diyarbakır'],
        ['fuessen', 'Füssen'],
        ['Saint Louis', 'St. Louis'],
        ['St. Etienne', 'Saint-Étienne'],
        ['ft worth', 'Fort Worth'],
        ['winston salem', 'Winston-Salem'],
        ['l’aquila', "L'Aquila"],
        ['laquila', "L'Aquila"],
        ['  new   york ', 'New York City'],
        ['Bienne Switzerland', 'Biel/Bienne'],
    ])('may be typed as "%s"', (query, name) => {
        expect(namesFor(query)[0]).toBe(name);
    });

    it.each([
        ['Bombay', 'Mumbai'],
        ['Kiev', 'Kyiv'],
        ['Karl-Marx-Stadt', 'Chemnitz'],
        ['munchen', 'Munich'],
        ['muenchen', 'Munich'],
        ['Москва', 'Moscow'],
        ['東京', 'Tokyo'],
        ['서울', 'Seoul'],
        ['القاهرة', 'Cairo'],
    ])('may be the former or local "%s"', (query, name) => {
        expect(namesFor(query)[0]).toBe(name);
    });
});

describe('a region or country after the name', () => {
    it.each([
        ['Springfield, Illinois', 'Springfield, Illinois, United States'],
        ['springfield ill', 'Springfield, Illinois, United States'],
        ['Portland OR', 'Portland, Oregon, United States'],
        ['Portland ME USA', 'Portland, Maine, United States'],
        ['Paris, France', 'Paris, Île-de-France, France'],
        ['London UK', 'London, England, United Kingdom'],
        ['London ON', 'London, Ontario, Canada'],
        ['Washington, D.C.', 'Washington, District of Columbia, United States'],
        ['Bergen Deutschland', 'Bergen, Lower Saxony, Germany'],
    ])('narrows "%s"', (query, label) => {
        expect(labelOf(find(query)[0])).toBe(label);
    });

    it('may follow part of a name', () => {
        expect(namesFor('Stratford, England')).toContain('Stratford-upon-Avon');
    });

    it('rules out namesakes elsewhere', () => {
        expect(find('Springfield, Norway')).toEqual([]);
    });

    it.each([
        ['München Bayern', 'Munich'],
        ['Zagreb, Yugoslavia', 'Zagreb'],
        ['Harrow, Middlesex', 'Harrow'],
    ])('is ignored when the table does not know it: "%s"', (query, name) => {
        expect(namesFor(query)[0]).toBe(name);
    });

    it.each([
        ['Hong Kong, China', 'Asia/Hong_Kong'],
        ['Macau China', 'Asia/Macau'],
        ['San Juan, Puerto Rico, USA', 'America/Puerto_Rico'],
        ['Belfast, Ireland', 'Europe/London'],
        ['Edinburgh, England', 'Europe/London'],
        ['Lahore, India', 'Asia/Karachi'],
        ['Breslau, Germany', 'Europe/Warsaw'],
    ])('may be a territory’s state or lie across a border: "%s"', (query, zone) => {
        expect(find(query)[0].tz).toBe(zone);
    });
});

describe('a county after the name', () => {
    it.each([
        ['Guildford Surrey', 51.24],
        ['Guildford, Surrey, England', 51.24],
        ['Richmond, Yorkshire', 54.4],
        ['Newport, Isle of Wight', 50.7],
        ['Newport, Shropshire', 52.77],
        ['Rochester, Kent', 51.39],
        ['Westport, Co. Mayo', 53.8],
        ['Springfield, Lane County, Oregon', 44.05],
    ])('finds "%s" at latitude %d', (query, latitude) => {
        expect(find(query)[0].lat).toBeCloseTo(latitude, 1);
    });

    it('is not taken for a city abroad when the village is unknown', () => {
        expect(find('Little Snoring, Norfolk')).toEqual([]);
    });
});

describe('a city after the name', () => {
    it.each([
        ['Richmond, London', 'Richmond, England, United Kingdom'],
        ['Richmond London UK', 'Richmond, England, United Kingdom'],
        ['Camden, London', 'Camden Town, England, United Kingdom'],
        ['Hackney, London', 'Hackney, England, United Kingdom'],
        ['Richmond, Melbourne', 'Richmond, Victoria, Australia'],
        ['Hollywood, Los Angeles', 'Hollywood, California, United States'],
        ['Astoria, Queens, New York', 'Astoria, New York, United States'],
        ['Kreuzberg Berlin', 'Kreuzberg, State of Berlin, Germany'],
    ])('finds its district "%s"', (query, label) => {
        expect(labelOf(find(query)[0])).toBe(label);
    });

    it.each([
        ['Greenwich, London', 'London'],
        ['Montmartre, Paris', 'Paris'],
        ['Palermo, Buenos Aires', 'Buenos Aires'],
        ['Bandra Mumbai India', 'Mumbai'],
    ])('stands in for a district that the table lacks: "%s"', (query, city) => {
        expect(namesFor(query)).toEqual([city]);
    });
});

describe('the results', () => {
    it('put larger namesakes first', () => {
        const regions = find('Springfield').map(({ region }) => region);
        expect(regions.slice(0, 3)).toEqual(['Missouri', 'Massachusetts', 'Illinois']);
    });

    it('put a whole name before a larger city that starts the same', () => {
        expect(namesFor('Ham')[0]).toBe('Ham');
    });

    it('put a town before a larger one that once had its name', () => {
        expect(namesFor('Lancaster')[0]).toBe('Lancaster');
    });

    it('leave out foreign names for the first few letters', () => {
        expect(namesFor('sa')).not.toContain('Shanghai');
    });

    it.each(['', '  ', ',', ', zzz', '.*', '🌙', 'constructor'])('are empty for "%s"', (query) => {
        expect(find(query)).toEqual([]);
    });

    it('are at most six for any text', () => {
        const word = fc.constantFrom('san', 'york', 'new', 'usa', 'kent', 'zzz', ',', '');
        const addressLike = fc.array(word).map((words) => words.join(' '));
        const anyText = fc.oneof(fc.string(), fc.string({ unit: 'binary' }), addressLike);
        fc.assert(
            fc.property(anyText, (query) => find(query).length <= 6),
            { seed: 1 },
        );
    });
});

describe('the table', () => {
    const cities = table.places.name.map((_, place) => cityAt(table, place));

    it('has only known zones', () => {
        expect(cities.filter(({ tz }) => !isZone(tz))).toEqual([]);
    });

    it('has no two places that read the same', () => {
        expect(new Set(cities.map(labelOf)).size).toBe(cities.length);
    });

    it('lists the largest place first, so that it keeps a name that others share', () => {
        expect(cities[0].name).toBe('Shanghai');
    });

    it('finds a place by its name, region and country', () => {
        const sample = cities.filter((_, place) => place % 50 === 0).map(labelOf);
        expect(sample.filter((label) => !find(label).map(labelOf).includes(label))).toEqual([]);
    });

    it('keeps the Latin index in ASCII, which Hermes stores at half the size', () => {
        const letters = [...'abcdefghijklmnopqrstuvwxyz'];
        const index: Record<string, string> = table.index;
        expect(letters.filter((letter) => /[^\n -~]/.test(index[letter]))).toEqual([]);
    });
});
