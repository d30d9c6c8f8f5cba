import concurrently from 'concurrently';

console.log(`
Phaseleaf
  Browser preview   http://localhost:8082
  Phone bundler     http://localhost:8081 (open it from the development build)
  Server            http://localhost:8080 (sign-in codes are printed below)
`);

const { result } = concurrently(
    [
        { name: 'server', command: 'npm start --silent -w dev/server' },
        { name: 'phone', command: 'npm start --silent -w dev/phone' },
        { name: 'preview', command: 'npm start --silent -w dev/preview' },
    ],
    { killOthersOn: ['failure'], prefixColors: 'auto' },
);

result.catch(() => process.exit(1));
