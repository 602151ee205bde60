import fc from 'fast-check';

import {contactLink} from '../../src/services/account/contact';
import {directionsLink} from '../../src/services/detail/directions';
import {readPhoneNumbers} from '../../src/services/detail/phones';

const seeded = {seed: 6, numRuns: 300};

test.each([
    ['886-82-324931', {'082-324931': '+88682324931'}],
    ['886-3-3882215#210', {'03-3882215 #210': '+88633882215,210'}],
    ['886-49-236 7426', {'049-236 7426': '+886492367426'}],
    ['+886 (0)2 2345 6789', {'02 2345 6789': '+886223456789'}],
    ['(+886) 2-2345-6789', {'02-2345-6789': '+886223456789'}],
    ['+886 912 345 012', {'0912 345 012': '+886912345012'}],
    ['886-800-123-456', {'0800-123-456': '0800123456'}],
    ['（０２）２３４５－６７８９　分機　１２', {'(02)2345-6789 #12': '0223456789,12'}],
    ['02-2345-6789 ext. 5', {'02-2345-6789 #5': '0223456789,5'}],
    ['訂位 02-2345-6789 (10:00-18:00)', {'02-2345-6789': '0223456789'}],
    ['8866-1234', {'8866-1234': '88661234'}],
    ['+81 3 1234 5678', {'+81 3 1234 5678': '+81312345678'}],
    ['886-2-29241255,886229284155', {'02-29241255': '+886229241255', '0229284155': '+886229284155'}],
    ['886-6-9276478；886-6-9273768', {'06-9276478': '+88669276478', '06-9273768': '+88669273768'}],
    ['886-836-88011， 836-88252', {'0836-88011': '+88683688011', '0836-88252': '083688252'}],
    ['02-2345-6789、2345-6780', {'02-2345-6789': '0223456789', '02-2345-6780': '0223456780'}],
    ['02-2345-6789 0912 345 012', {'02-2345-6789': '0223456789', '0912 345 012': '0912345012'}],
    ['02-2345-6789 / 02-2345-6789', {'02-2345-6789': '0223456789'}],
    [null, {}],
])('the phone field %s is read as a person would', (field, numbers) => {
    const expected = Object.entries(numbers).map(([shown, dialled]) => ({shown, link: `tel:${dialled}`}));
    expect(readPhoneNumbers(field)).toEqual(expected);
});

test('whatever a phone field holds, its links hold digits and one pause at most', () => {
    const piece = fc.oneof(fc.constantFrom('886', '02', '2345', ...'+-#*,; ()&?０轉'), fc.string({maxLength: 2}));
    fc.assert(
        fc.property(fc.array(piece, {maxLength: 20}), pieces => {
            const numbers = readPhoneNumbers(`${pieces.join('')} 123`);
            expect(numbers.length).toBeGreaterThan(0);
            numbers.forEach(({link}) => expect(link).toMatch(/^tel:\+?\d+(,\d+)?$/));
        }),
        seeded,
    );
});

const place = {address: '臺北市大安區復興南路一段42號', lat: 25.0461, lng: 121.5437, approximate: false};

test.each([
    ['ios', 'https://maps.apple.com/?daddr=25.0461%2C121.5437'],
    ['android', 'https://www.google.com/maps/dir/?api=1&destination=25.0461%2C121.5437'],
    ['web', 'https://www.google.com/maps/dir/?api=1&destination=25.0461%2C121.5437'],
] as const)('directions on %s lead to the pin', (system, link) => {
    expect(directionsLink(place, system)).toBe(link);
});

test('with an approximate pin, the maps app gets the address exactly as written and nothing else', () => {
    const addresses = fc.string({unit: fc.constantFrom(...'臺北路42號 &=#?%+/😋')});
    fc.assert(
        fc.property(addresses, address => {
            const sent = system => [
                ...new URL(directionsLink({...place, address, approximate: true}, system)).searchParams,
            ];
            expect(sent('ios')).toEqual([['daddr', address]]);
            expect(sent('android')).toEqual([
                ['api', '1'],
                ['destination', address],
            ]);
        }),
        seeded,
    );
});

test.each([
    ['help@example.com', 'mailto:help@example.com'],
    ['help?cc=x@example.com', 'mailto:help%3Fcc%3Dx@example.com'],
    ['https://example.com/help', 'https://example.com/help'],
    ['(02) 2345-6789', 'tel:0223456789'],
    ['LINE @deals123, weekdays', undefined],
])("the operator's contact %s links to %s", (contact, link) => {
    expect(contactLink(contact)).toBe(link);
});
