import { cleanupAsync } from '@testing-library/react-native/pure';

import { i18n } from '@/i18n';

beforeEach(() => i18n.changeLanguage('en'));

// The library's own hook yields before it unmounts, so a due timer would update React outside `act`.
afterEach(cleanupAsync);
