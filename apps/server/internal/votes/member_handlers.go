package votes

// MemberHandlers serves the member API's operations on votes.
type MemberHandlers struct{ Service *Service }
