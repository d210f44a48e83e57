import { registerApp } from '@/registerApp';
import { createAndroidServices } from '@/services/android/createAndroidServices';

registerApp(createAndroidServices());
