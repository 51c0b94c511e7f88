package meters_test

import (
	"net/http"
	"testing"

	"kalitka/server/internal/apitest"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

func (f fixture) submitWithPhoto(value string) uuid.UUID {
	photo := f.member.Upload("meter.jpg", apitest.SampleJPEG)
	return *f.member.SubmitReading(f.meterID, value, object{"photoId": photo.ID}).PhotoID
}

func TestPhoto_IsReadableByOwnersAndBoardOnly(t *testing.T) {
	f := setUp(t)

	photoID := f.submitWithPhoto("1534")

	assert.Equal(t, apitest.SampleJPEG, f.board.GetUploadURL(photoID).FollowLink().Body)
	f.board.AddMember("boris@example.com", "12").GetUploadURL(photoID).RequireStatus(http.StatusOK)
	f.board.AddMember("vera@example.com", "47").GetUploadURL(photoID).RequireStatus(http.StatusNotFound)
	f.server.CreateBoard().GetUploadURL(photoID).RequireStatus(http.StatusNotFound)
}

func TestPhoto_IsOutOfReachOfUploaderWhoLostPlot(t *testing.T) {
	f := setUp(t)
	photoID := f.submitWithPhoto("1534")

	f.board.PutMember("anna@example.com")

	f.member.GetUploadURL(photoID).RequireStatus(http.StatusNotFound)
}

func TestPhoto_FollowsMeterToAnotherPlot(t *testing.T) {
	f := setUp(t)
	neighbour := f.board.AddMember("vera@example.com", "47")
	photoID := f.submitWithPhoto("1534")

	f.board.Put("meters", apitest.BuildMeter("main", "47"))

	neighbour.GetUploadURL(photoID).RequireStatus(http.StatusOK)
	f.member.GetUploadURL(photoID).RequireStatus(http.StatusNotFound)
}

func TestPhoto_CanAccompanyCorrectedValue(t *testing.T) {
	f := setUp(t)
	photoID := f.submitWithPhoto("15340")

	assert.Equal(t, &photoID, f.member.SubmitReading(f.meterID, "1534", object{"photoId": photoID}).PhotoID)
}

func TestPhoto_MustBeImage(t *testing.T) {
	f := setUp(t)
	document := f.member.Upload("meter.pdf", apitest.SamplePDF)

	f.member.SendReading(f.meterID, "1534", object{"photoId": document.ID}).RequireError(http.StatusUnprocessableEntity, "photo_not_image")

	f.board.GetUploadURL(document.ID).RequireStatus(http.StatusNotFound)
}

func TestPhoto_MustBeOwnUpload(t *testing.T) {
	f := setUp(t)
	photo := f.board.AddMember("boris@example.com", "12").Upload("meter.png", apitest.SamplePNG)

	f.member.SendReading(f.meterID, "1534", object{"photoId": photo.ID}).RequireError(http.StatusNotFound, "upload_not_found")
}
