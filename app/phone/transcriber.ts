import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import type { Transcriber } from '@/services/ports/transcriber';

const LASTING_ERRORS = ['not-allowed', 'service-not-allowed', 'language-not-supported'];

let isListening = false;
let isBarred = false;

export const transcriber: Transcriber = {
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
            recognizer.addListener('error', ({ error }) => {
                isBarred = LASTING_ERRORS.includes(error);
            }),
            recognizer.addListener('end', () => {
                isListening = false;
                handler(heard);
                heard = '';
            }),
        ];
        return () => subscriptions.forEach((subscription) => subscription.remove());
    },
};
