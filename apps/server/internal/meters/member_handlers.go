package meters

// MemberHandlers serves the member API's operations on meters.
type MemberHandlers struct{ Service *Service }
