import { defineScreenTests } from './defineScreenTests';

defineScreenTests(2);
