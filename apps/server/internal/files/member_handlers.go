package files

// MemberHandlers serves the member API's operations on files.
type MemberHandlers struct{ Service *Service }
