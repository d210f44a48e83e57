#pragma once

// Kills and reaps every descendant of this process, which must be a child subreaper.
void kill_descendants(void);
