import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

/** A folder for the enclosing test file, and a way to put files in it. */
export function scratchFolder() {
    const folder = mkdtempSync(path.join(tmpdir(), 'imports-'));
    let files = 0;
    afterAll(() => rmSync(folder, {recursive: true}));
    return {
        folder,
        file(content, {ending = 'csv', encoding = 'utf-8'} = {}) {
            const file = path.join(folder, `${++files}.${ending}`);
            writeFileSync(file, content);
            return {path: file, encoding};
        },
    };
}

/** Made-up door plates in the official layout. */
export function doorFile(...rows) {
    return ['\ufeff省市縣市代碼,鄉鎮市區代碼,村里,鄰,街路段,地區,巷,弄,號,橫座標,縱座標', ...rows].join('\r\n');
}

export const taipeiDoors = [
    '63000,63000030,光武里,001,復興南路一段,,,,４２號,304870,2770900',
    '63000,63000030,光武里,001,復興南路一段,,,,４２號二樓之１,304870,2770900',
    '63000,63000030,光武里,002,復興南路一段,,１０７巷,５弄,８之１號,304950,2770700',
];
