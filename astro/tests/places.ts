export const APIA = { name: 'Apia', lat: -13.8333, lon: -171.7667, tz: 'Pacific/Apia' };
export const BERLIN = { name: 'Berlin', lat: 52.5244, lon: 13.4105, tz: 'Europe/Berlin' };
export const HAMMERFEST = { name: 'Hammerfest', lat: 70.6631, lon: 23.6809, tz: 'Europe/Oslo' };
export const OSLO = { name: 'Oslo', lat: 59.9127, lon: 10.7461, tz: 'Europe/Oslo' };
export const PARIS = { name: 'Paris', lat: 48.8534, lon: 2.3488, tz: 'Europe/Paris' };
export const ROVANIEMI = { name: 'Rovaniemi', lat: 66.5, lon: 25.7167, tz: 'Europe/Helsinki' };
