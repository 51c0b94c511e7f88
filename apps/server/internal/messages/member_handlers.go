package messages

// MemberHandlers serves the member API's operations on messages.
type MemberHandlers struct{ Service *Service }
