export const APK_MIME_TYPE = 'application/vnd.android.package-archive';
