package applications

// MemberHandlers serves the member API's operations on applications.
type MemberHandlers struct{ Service *Service }
