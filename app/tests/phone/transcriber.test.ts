import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';
import { createTranscriber } from '@/phone/transcriber';
import { allowLogged, logError, loggedErrors } from '../support/errorLog';

const mockEvents = new EventEmitter();
const mockMusic = { isPlaying: true };

jest.mock('expo-speech-recognition', () => ({
    ExpoSpeechRecognitionModule: {
        isRecognitionAvailable: () => true,
        getPermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true })),
        requestPermissionsAsync: async () => ({ granted: true }),
        start: () => (mockMusic.isPlaying = false),
        stop: () => mockEvents.emit('end'),
        setAudioSessionActiveIOS: jest.fn((isActive, options) => {
            mockMusic.isPlaying = !isActive && options?.notifyOthersOnDeactivation === true;
        }),
        addListener(name, listener) {
            mockEvents.on(name, listener);
            return { remove: () => mockEvents.off(name, listener) };
        },
    },
}));

let transcriber: ReturnType<typeof createTranscriber>;

beforeEach(() => {
    mockEvents.removeAllListeners();
    transcriber = createTranscriber(logError);
});

it.each([
    ['run out', { granted: false, canAskAgain: true }, true],
    ['refused for good', { granted: false, canAskAgain: false }, false],
])('with the permission %s (%j), is available: %s', async (_state, permission, isAvailable) => {
    jest.mocked(recognizer.getPermissionsAsync).mockResolvedValueOnce(permission);

    expect(await transcriber.isAvailable()).toBe(isAvailable);
});

it('keeps the latest words when no final result comes', () => {
    const handler = jest.fn();
    transcriber.onTranscript(handler);

    mockEvents.emit('result', { isFinal: false, results: [{ transcript: 'a haircut' }] });
    mockEvents.emit('result', { isFinal: true, results: [] });
    mockEvents.emit('end');

    expect(handler.mock.calls).toEqual([['a haircut']]);
});

it('is unavailable once the phone says that it has no English', async () => {
    allowLogged(/Dictation failed/);

    mockEvents.emit('error', { error: 'language-not-supported', message: 'No en-US' });

    expect(await transcriber.isAvailable()).toBe(false);
});

it('logs a microphone that does not work', () => {
    allowLogged(/Dictation failed/);

    mockEvents.emit('error', { error: 'audio-capture', message: 'Audio recording error.' });

    expect(loggedErrors()).toHaveLength(1);
});

it('does not log silence', () => {
    mockEvents.emit('error', { error: 'no-speech', message: 'No speech was detected.' });

    expect(loggedErrors()).toEqual([]);
});

if (Platform.OS === 'ios') {
    it('lets the music resume when the user stops speaking', async () => {
        transcriber.onTranscript(jest.fn());
        await transcriber.start();

        mockEvents.emit('end');

        expect(mockMusic.isPlaying).toBe(true);
    });

    it('lets the music resume when the user leaves the screen mid-sentence', async () => {
        const stopListening = transcriber.onTranscript(jest.fn());
        await transcriber.start();

        stopListening();
        transcriber.stop();

        expect(mockMusic.isPlaying).toBe(true);
    });

    it('keeps the words when iOS will not take the audio back', () => {
        allowLogged(/Could not hand the audio back/);
        jest.mocked(recognizer.setAudioSessionActiveIOS).mockImplementationOnce(() => {
            throw new Error('Session deactivation failed');
        });
        const handler = jest.fn();
        transcriber.onTranscript(handler);

        mockEvents.emit('result', { isFinal: true, results: [{ transcript: 'a haircut' }] });
        mockEvents.emit('end');

        expect(handler).toHaveBeenCalledWith('a haircut');
    });
}

if (Platform.OS === 'android') {
    // Android's twin of the call takes one argument, and throws when it is given two.
    it('leaves the iOS audio call alone', async () => {
        await transcriber.start();

        transcriber.stop();

        expect(recognizer.setAudioSessionActiveIOS).not.toHaveBeenCalled();
    });
}
