package livekit

import "syscall"

// getProcessAttributes makes the kernel stop LiveKit when its parent is killed.
func getProcessAttributes() *syscall.SysProcAttr {
	return &syscall.SysProcAttr{Pdeathsig: syscall.SIGKILL}
}
