export const CLONE_PROGRESS_LINES = [
  "Cloning into 'project'...\n",
  'remote: Counting objects: 100% (306/306), done.\n',
  'Receiving objects:  50% (153/306)\r',
  'Receiving objects: 100% (306/306), done.\n',
];

/** What git prints for HTTP 401, 403 and 404, by the repository name that triggers each. */
export const CLONE_FAILURES: Readonly<Record<string, string>> = {
  private: "fatal: could not read Username for 'https://example.com': terminal prompts disabled\n",
  forbidden:
    "fatal: unable to access 'https://example.com/owner/forbidden/': The requested URL returned error: 403\n",
  missing: "fatal: repository 'https://example.com/owner/missing/' not found\n",
};
