import { i18n } from '@/i18n';

beforeEach(() => i18n.changeLanguage('en'));
