export { TerminalScreen as default } from '@/components/terminal/TerminalScreen';
