#include <termios.h>

#include "interpose.h"

// Android 11 denies the TCSETSF ioctl behind TCSAFLUSH, which git uses to prompt for a password.
INTERPOSE int tcsetattr(int fd, int action, const struct termios *attributes) {
  if (action != TCSAFLUSH) {
    return REAL(tcsetattr)(fd, action, attributes);
  }
  if (tcflush(fd, TCIFLUSH) != 0) {
    return -1;
  }
  return REAL(tcsetattr)(fd, TCSADRAIN, attributes);
}
