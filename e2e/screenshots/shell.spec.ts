import { defineScreenshot } from '../support/screenshots';

defineScreenshot('settings', { path: '/settings', height: 2350 });
defineScreenshot('failure-database', { scenario: 'database-error' });
defineScreenshot('failure-unknown-route', { path: '/no-such-route' });
