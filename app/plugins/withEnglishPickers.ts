import {
    AndroidConfig,
    type ConfigPlugin,
    withAppDelegate,
    withMainActivity,
    withPlugins,
} from 'expo/config-plugins';

const { addImports, appendContentsInsideDeclarationBlock } = AndroidConfig.CodeMod;

const FACTORY_LINE = '    reactNativeFactory = factory\n';
const CALENDAR_LINE = '    UIDatePicker.appearance().calendar = Calendar(identifier: .gregorian)\n';

/** The iOS picker takes its language as a prop, but has none for its calendar. */
const withGregorianWheels: ConfigPlugin = (config) =>
    withAppDelegate(config, (mod) => {
        const { contents } = mod.modResults;
        if (contents.includes(CALENDAR_LINE)) return mod;
        mod.modResults.contents = contents.replace(FACTORY_LINE, FACTORY_LINE + CALENDAR_LINE);
        return mod;
    });

const ACTIVITY_IMPORTS = [
    'android.content.Context',
    'android.content.res.Configuration',
    'android.content.res.Resources',
    'java.util.Locale',
];

const ACTIVITY_MEMBERS = `
  private fun englishLocale(): Locale = Locale.Builder()
    .setLanguageTag(Resources.getSystem().configuration.locales[0].toLanguageTag())
    .setLanguage("en")
    .setScript("")
    .setUnicodeLocaleKeyword("ca", "gregory")
    .setUnicodeLocaleKeyword("nu", "latn")
    .build()

  override fun attachBaseContext(newBase: Context) {
    val english = Configuration()
    english.setLocale(englishLocale())
    // Zero leaves the user's text size alone.
    english.fontScale = 0f
    super.attachBaseContext(newBase.createConfigurationContext(english))
  }

  override fun onResume() {
    Locale.setDefault(englishLocale())
    super.onResume()
  }

  // Android puts the phone's own locale back after any change of configuration.
  override fun onConfigurationChanged(newConfig: Configuration) {
    super.onConfigurationChanged(newConfig)
    Locale.setDefault(englishLocale())
  }
`;

/**
 * Android's pickers take no locale. They read the activity's and the process's, so both become
 * English in the phone's region. expo-calendar needs the same: it writes the dates that it returns
 * in the digits of the process's locale, and JavaScript cannot read Arabic ones.
 *
 * Android's per-app language is not used, because it would also replace the region's 24-hour clock.
 */
const withEnglishActivity: ConfigPlugin = (config) =>
    withMainActivity(config, (mod) => {
        const { contents } = mod.modResults;
        if (contents.includes(ACTIVITY_MEMBERS)) return mod;
        mod.modResults.contents = appendContentsInsideDeclarationBlock(
            addImports(contents, ACTIVITY_IMPORTS, false),
            'class MainActivity',
            ACTIVITY_MEMBERS,
        );
        return mod;
    });

/** Gives the phone's own pickers English names, Latin digits and Gregorian dates, as the app has. */
const withEnglishPickers: ConfigPlugin = (config) =>
    withPlugins(config, [withGregorianWheels, withEnglishActivity]);

export default withEnglishPickers;
