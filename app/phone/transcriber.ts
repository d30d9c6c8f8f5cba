import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { LogError } from '@/services/ports/logError';
import type { Transcriber } from '@/services/ports/transcriber';

const LASTING_ERRORS = ['not-allowed', 'service-not-allowed', 'language-not-supported'];

/** The recognizer reports these as errors, though nothing is wrong with the app or the phone. */
const EVERYDAY_ERRORS = [
    'aborted',
    'interrupted',
    'network',
    'no-speech',
    'not-allowed',
    'speech-timeout',
];

export function createTranscriber(logError: LogError): Transcriber {
    let isListening = false;
    let isBarred = false;

    /** iOS stops the user's music for the microphone, and the library never hands the audio back. */
    function resumeMusic() {
        try {
            recognizer.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
        } catch (error) {
            logError(error, 'Could not hand the audio back after dictation');
        }
    }

    // These stay for the app's life, because listening also ends after its screen has gone.
    recognizer.addListener('error', ({ error: code, message }) => {
        isBarred = LASTING_ERRORS.includes(code);
        if (EVERYDAY_ERRORS.includes(code)) return;
        logError(Object.assign(new Error(message), { code }), 'Dictation failed');
    });
    recognizer.addListener('end', () => {
        isListening = false;
        if (Platform.OS === 'ios') resumeMusic();
    });

    return {
        async isAvailable() {
            if (isBarred || !recognizer.isRecognitionAvailable()) return false;
            // Android reports a one-time grant that has run out as denied, though it can ask again.
            const { granted, canAskAgain } = await recognizer.getPermissionsAsync();
            return granted || canAskAgain;
        },

        async start() {
            const { granted } = await recognizer.requestPermissionsAsync();
            if (granted) recognizer.start({ lang: 'en-US', interimResults: true });
            isListening = granted;
            isBarred = !granted;
            return granted;
        },

        stop() {
            if (isListening) recognizer.stop();
            isListening = false;
        },

        // `end` always comes last, but a final result may never come, so the latest one counts.
        onTranscript(handler) {
            let heard = '';
            const subscriptions = [
                recognizer.addListener('result', ({ results }) => {
                    heard = results[0]?.transcript.trim() || heard;
                }),
                recognizer.addListener('end', () => {
                    handler(heard);
                    heard = '';
                }),
            ];
            return () => subscriptions.forEach((subscription) => subscription.remove());
        },
    };
}
