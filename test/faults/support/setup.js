import {closePhones} from './phone';

afterEach(closePhones);
