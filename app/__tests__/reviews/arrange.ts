import sharp from 'sharp';

export function post(diner, restaurant, fields = {}) {
    return diner.call('writeReview', {
        id: restaurant.id,
        body: {stars: 4, text: '份量很足，服務也很親切。', ...fields},
    });
}

export function picture(background = 'tomato') {
    return sharp({create: {width: 120, height: 90, channels: 3, background}})
        .jpeg()
        .toBuffer();
}

export async function postNote(diner, restaurant, colours, fields = {}) {
    const photoUrls = [];
    for (const colour of colours) {
        photoUrls.push((await diner.upload(await picture(colour))).body.url);
    }
    return post(diner, restaurant, {isFoodNote: true, photoUrls, ...fields});
}
