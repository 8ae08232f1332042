//go:build !linux

package livekit

import "syscall"

// getProcessAttributes returns the defaults, since only Linux has a parent-death signal.
func getProcessAttributes() *syscall.SysProcAttr {
	return nil
}
