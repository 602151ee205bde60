import generated from './generated/cities.json';
import type {Language} from './kinds';

export interface PlaceNames {
    /** The official Chinese name, with 臺. */
    name: string;
    nameEn: string;
}

export interface City extends PlaceNames {
    districts: PlaceNames[];
}

/** Every city and county, north to south and then the east and the islands, with districts in postal code order. */
export const cities: readonly City[] = generated.cities.map(({name, nameEn, districts}) => ({
    name,
    nameEn,
    districts: Object.entries(districts).map(([district, english]) => ({name: district, nameEn: english})),
}));

/** 臺北市大安區, or Da'an District, Taipei City. A name that isn't in the list is shown as it is. */
export function placeName(language: Language, city: string, district?: string): string {
    if (language === 'zh-TW') {
        return city + (district ?? '');
    }
    const known = cities.find(({name}) => name === city);
    const districtName = known?.districts.find(({name}) => name === district)?.nameEn ?? district;
    return [districtName, known?.nameEn ?? city].filter(Boolean).join(', ');
}
