import { Offline, request } from '@/services/api/request';

function answeredWith(status: number, body: string) {
    const fetch = async () => new Response(body, { status });
    return request(
        { url: 'https://api.example', fetch },
        { method: 'GET', path: '/profile' },
        'token',
    );
}

it.each([200, 401, 502])('takes a web page with status %i for being offline', async (status) => {
    await expect(answeredWith(status, '<html>Log in to the Wi-Fi</html>')).rejects.toThrow(Offline);
});

it('passes on a refusal whose code is newer than the app', async () => {
    await expect(answeredWith(409, '{"code":"new_rule","message":"Not today."}')).rejects.toThrow(
        'Not today.',
    );
});
