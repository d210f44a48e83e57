/** A private OSC code, through which the shell reports its state to the app. */
export const SHELL_REPORT_OSC_CODE = 7770;

export interface ShellReport {
  /** True while a command or a background job runs. */
  isBusy: boolean;
  cwd: string;
}

/** bash's start-up file. The user's own `~/.bashrc` can change the prompt and the aliases. */
export const SHELL_STARTUP_SCRIPT = String.raw`# Peacrab rewrites this file. Put your own settings in ~/.bashrc.
PS1='\[\e[31m\]$peacrab_failure\[\e[34m\]\W\[\e[0m\] $ '
HISTCONTROL=ignoredups
shopt -s checkwinsize histappend
alias ls='ls --color=auto' grep='grep --color=auto'

if [ -f ~/.bashrc ]; then . ~/.bashrc; fi

peacrab_report_prompt() {
  local exit_code=$? state=idle
  peacrab_failure=
  if [ "$exit_code" != 0 ]; then peacrab_failure="[$exit_code] "; fi
  if [ -n "$(jobs -rp)" ]; then state=busy; fi
  history -a
  printf '\e]${SHELL_REPORT_OSC_CODE};%s;%s\a' "$state" "$PWD"
  return "$exit_code"
}
PROMPT_COMMAND="peacrab_report_prompt; $PROMPT_COMMAND"
PS0+='\e]${SHELL_REPORT_OSC_CODE};busy;$PWD\a'
`;

export function parseShellReport(payload: string): ShellReport | null {
  const [, state, cwd] = /^(busy|idle);(\/.*)$/.exec(payload) ?? [];
  return cwd === undefined ? null : { isBusy: state === 'busy', cwd };
}
