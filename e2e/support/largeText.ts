/**
 * Runs in the page before the app. It scales the font sizes and line heights of style sheets as a phone does, and
 * keeps to each text's `allowFontScaling` and `maxFontSizeMultiplier`, which react-native-web ignores.
 */
const scaleInPage = `scale => {
    const {insertRule} = CSSStyleSheet.prototype;
    CSSStyleSheet.prototype.insertRule = function (rule, index) {
        const scaled = rule.replace(/(font-size|line-height):([\\d.]+px)/g, '$1:calc($2 * var(--scale, ' + scale + '))');
        return insertRule.call(this, scaled, index);
    };
    new MutationObserver(() => {
        for (const text of document.querySelectorAll('[dir=auto]')) {
            const fiber = text[Object.keys(text).find(key => key.startsWith('__reactFiber'))];
            const props = {};
            for (let owner = fiber?.return; owner && typeof owner.type !== 'string'; owner = owner.return) {
                Object.assign(props, owner.memoizedProps);
            }
            const limit = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
            if (limit) {
                text.style.setProperty('--scale', Math.min(limit, scale));
            }
        }
    }).observe(document, {childList: true, subtree: true});
}`;

/** Gives a browser context a phone's text size setting. The bars and alerts, which a phone draws, stay as they are. */
export async function scaleText(context, scale) {
    await context.addInitScript(`(${scaleInPage})(${scale})`);
    // react-native-web always reports a font scale of 1.
    await context.route('**/*.js', async route => {
        const response = await route.fetch();
        const script = await response.text();
        await route.fulfill({response, body: script.replace(/\bfontScale: ?1\b/g, `fontScale:${scale}`)});
    });
}
