import { TODAY } from './builders';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(`${TODAY}T12:00:00`) });
});
