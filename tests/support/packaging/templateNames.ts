import templateFiles from '@/lib/gui/templateFiles.json';
import type { TemplateName } from '@/lib/gui/templates';

export const TEMPLATE_NAMES = Object.keys(templateFiles) as TemplateName[];
