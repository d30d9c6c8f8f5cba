import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { transcriber } from '@/phone/transcriber';

const mockListeners = {};

jest.mock('expo-speech-recognition', () => ({
    ExpoSpeechRecognitionModule: {
        isRecognitionAvailable: () => true,
        getPermissionsAsync: jest.fn(),
        addListener(name, listener) {
            mockListeners[name] = listener;
            return { remove() {} };
        },
    },
}));

it.each([
    ['run out', { granted: false, canAskAgain: true }, true],
    ['refused for good', { granted: false, canAskAgain: false }, false],
])('with the permission %s (%j), is available: %s', async (_state, permission, isAvailable) => {
    jest.mocked(recognizer.getPermissionsAsync).mockResolvedValue(permission);

    expect(await transcriber.isAvailable()).toBe(isAvailable);
});

it('keeps the latest words when no final result comes', () => {
    const handler = jest.fn();
    transcriber.onTranscript(handler);

    mockListeners.result({ isFinal: false, results: [{ transcript: 'a haircut' }] });
    mockListeners.result({ isFinal: true, results: [] });
    mockListeners.end();

    expect(handler.mock.calls).toEqual([['a haircut']]);
});
