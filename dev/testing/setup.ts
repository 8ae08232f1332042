import { clearAllMockStorages } from '@react-native-async-storage/async-storage/jest';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

setUpTests();
configure({ asyncUtilTimeout: 10_000 });

beforeEach(clearAllMockStorages);
