import { compact } from 'es-toolkit';

/** A private OSC code, through which the shell reports its state to the app. */
export const SHELL_REPORT_OSC_CODE = 7770;

export interface ShellReport {
  /** False at a prompt. */
  isCommandRunning: boolean;
  /** The first process of each running background job. Reported only at a prompt. */
  jobPids: number[];
  /** Whether a job is stopped, as by Ctrl-Z. Reported only at a prompt. */
  hasSuspendedJob: boolean;
  cwd: string;
}

/** bash's start-up file. The user's own `~/.bashrc` can change the prompt and the aliases. */
export const SHELL_STARTUP_SCRIPT = String.raw`# Peacrab rewrites this file. Put your own settings in ~/.bashrc.
PS1='\[\e[31m\]$peacrab_failure\[\e[34m\]\W\[\e[0m\] $ '
HISTCONTROL=ignoredups
shopt -s checkwinsize histappend
alias ls='ls --color=auto' grep='grep --color=auto'

# Links in the output of 'cd a && b' are relative to a.
cd() {
  builtin cd "$@" || return
  if [ "$BASH_SUBSHELL" = 0 ]; then
    printf '\e]${SHELL_REPORT_OSC_CODE};command;;%s\a' "$PWD" >/dev/tty
  fi
  return 0
}

if [ -f ~/.bashrc ]; then . ~/.bashrc; fi

peacrab_report_prompt() {
  local exit_code=$?
  peacrab_failure=
  if [ "$exit_code" != 0 ]; then peacrab_failure="[$exit_code] "; fi
  # PWD is stale after a project rename.
  if [ ! . -ef "$PWD" ]; then builtin cd -P . 2>/dev/null; fi
  history -a
  local state=prompt
  if [ -n "$(jobs -sp)" ]; then state=suspended; fi
  printf '\e]${SHELL_REPORT_OSC_CODE};%s;%s;%s\a' "$state" "$(echo $(jobs -rp))" "$PWD"
  return "$exit_code"
}
PROMPT_COMMAND="peacrab_report_prompt; $PROMPT_COMMAND"
PS0+='\e]${SHELL_REPORT_OSC_CODE};command;;$PWD\a'
`;

export function parseShellReport(payload: string): ShellReport | null {
  const [, state, pidList = '', cwd] =
    /^(command|prompt|suspended);([\d ]*);(\/.*)$/s.exec(payload) ?? [];
  if (cwd === undefined) return null;
  const jobPids = compact(pidList.split(' ')).map(Number);
  return {
    isCommandRunning: state === 'command',
    jobPids,
    hasSuspendedJob: state === 'suspended',
    cwd,
  };
}
