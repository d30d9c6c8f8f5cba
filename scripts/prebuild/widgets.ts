import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { describe, it } from 'node:test';
import { fonts } from '../../app/theme';
import widget from '../../app/widget/identity.json';
import { captures, PROJECTS, read, workspace } from './projects';

const [LINK_SCHEME] = widget.link.split(':');

for (const { folder, name, id } of PROJECTS) {
    describe(`the iOS widget of ${folder}`, () => {
        const file = (path: string) => read(`ios/${path}`, folder);

        it('is an extension under the app’s id', () => {
            const project = file(`${name}.xcodeproj/project.pbxproj`);
            const ids = captures(project, /PRODUCT_BUNDLE_IDENTIFIER = "?([\w.]+)/g);
            assert.match(project, /com\.apple\.product-type\.app-extension/);
            assert.deepEqual([...new Set(ids)], [id, `${id}.widget`]);
        });

        it('has the name that the app writes its timeline under', () => {
            const source = file(`ExpoWidgetsTarget/${widget.name}.swift`);
            assert.deepEqual(captures(source, /let name: String = "(\w+)"/g), [widget.name]);
        });

        it('has a link that the app answers', () => {
            const pattern = /<key>CFBundleURLSchemes<\/key>(.*?)<\/array>/gs;
            const schemes = captures(file(`${name}/Info.plist`), pattern).join();
            assert.ok(schemes.includes(`<string>${LINK_SCHEME}</string>`));
        });

        it('shares a group with the app', () => {
            for (const target of [name, 'ExpoWidgetsTarget']) {
                const entitlements = file(`${target}/${target}.entitlements`);
                assert.deepEqual(captures(entitlements, /<string>group\.([\w.]+)</g), [id]);
            }
        });
    });

    describe(`the Android widget of ${folder}`, () => {
        const main = 'android/app/src/main';
        const file = (path: string) => read(`${main}/${path}`, folder);
        const provider = () => file(`java/${id.replaceAll('.', '/')}/widget/${widget.name}.java`);

        it('hears of updates, taps, and changes to the clock, zone and language', () => {
            const receiver = new RegExp(
                `<receiver [^>]*"\\.widget\\.${widget.name}"(.*?)</receiver>`,
                'gs',
            );
            const filters = captures(file('AndroidManifest.xml'), receiver).join();
            assert.deepEqual(captures(filters, /<action android:name="([^"]+)"/g), [
                'android.appwidget.action.APPWIDGET_UPDATE',
                'android.intent.action.LOCALE_CHANGED',
                'android.intent.action.TIMEZONE_CHANGED',
                'android.intent.action.TIME_SET',
                `${id}.WIDGET_CLICK`,
            ]);
        });

        it('has a link that the app answers', () => {
            assert.ok(file('AndroidManifest.xml').includes(`android:scheme="${LINK_SCHEME}"`));
        });

        it('has our provider, which sets the midnight alarm', () => {
            const source = provider();
            assert.deepEqual(captures(source, /^package ([\w.]+);/gm), [`${id}.widget`]);
            assert.deepEqual(captures(source, /^public class (\w+)/gm), [widget.name]);
            assert.match(source, /setExactAndAllowWhileIdle/);
        });

        it('is drawn again after a redraw in landscape', () => {
            assert.match(provider(), /if \(isOnItsSide\(context\)\) redrawOnceUpright/);
        });

        it('is redrawn by Android itself only every six hours', () => {
            const settings = file(`res/xml/widgetprovider_${widget.name.toLowerCase()}.xml`);
            assert.match(settings, /android:updatePeriodMillis="21600000"/);
        });

        it('has the fonts that it draws with', () => {
            const used = [fonts.sansBold, fonts.serif, fonts.serifItalic, fonts.serifBold];
            assert.deepEqual(
                readdirSync(join(workspace, folder, main, 'assets/fonts')).sort(),
                used.map((font) => `${font}.ttf`),
            );
        });

        it('aligns the two halves of WorkManager', () => {
            assert.match(read('android/app/build.gradle', folder), /work-runtime-ktx:2\.8\.1/);
        });
    });
}
