import './hostServices';

import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 120_000 });
