package server

import "kalitka/server/internal/realtime"

func buildHub(Dependencies, services) *realtime.Hub {
	return &realtime.Hub{}
}
