package demo

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"strings"
)

const (
	photoSize         = 720
	displayDigitCount = 5
	digitSpacing      = 96
)

var (
	// segmentBounds places the segments of one digit: top, upper right, lower right, bottom, lower left,
	// upper left and middle.
	segmentBounds = map[rune]image.Rectangle{
		'a': image.Rect(14, 0, 58, 14), 'b': image.Rect(58, 10, 72, 66), 'c': image.Rect(58, 74, 72, 130),
		'd': image.Rect(14, 126, 58, 140), 'e': image.Rect(0, 74, 14, 130), 'f': image.Rect(0, 10, 14, 66),
		'g': image.Rect(14, 63, 58, 77),
	}
	segmentsByDigit = map[rune]string{
		'0': "abcdef", '1': "bc", '2': "abdeg", '3': "abcdg", '4': "bcfg",
		'5': "acdfg", '6': "acdefg", '7': "abc", '8': "abcdefg", '9': "abcdfg",
	}
)

// DrawMeterPhoto returns a JPEG of a meter whose display shows the whole part of value.
func DrawMeterPhoto(value string) (File, error) {
	photo := image.NewRGBA(image.Rect(0, 0, photoSize, photoSize))
	fill := func(bounds image.Rectangle, red, green, blue uint8) {
		draw.Draw(photo, bounds, image.NewUniform(color.RGBA{R: red, G: green, B: blue, A: 255}), image.Point{}, draw.Src)
	}
	fill(photo.Bounds(), 122, 126, 118)                // Wall.
	fill(image.Rect(58, 100, 678, 648), 92, 95, 89)    // Shadow.
	fill(image.Rect(50, 86, 670, 634), 214, 216, 208)  // Case.
	fill(image.Rect(50, 540, 670, 634), 188, 191, 183) // Terminal cover.
	fill(image.Rect(96, 150, 330, 172), 150, 154, 146) // Label.
	fill(image.Rect(96, 186, 250, 200), 172, 176, 168) // Label.
	fill(image.Rect(596, 150, 624, 178), 204, 58, 48)  // Indicator.
	fill(image.Rect(96, 256, 624, 464), 26, 30, 27)    // Display.

	whole, _, _ := strings.Cut(value, ".")
	padded := strings.Repeat("0", displayDigitCount) + whole
	for index, digit := range padded[len(padded)-displayDigitCount:] {
		for _, segment := range segmentsByDigit[digit] {
			fill(segmentBounds[segment].Add(image.Pt(132+index*digitSpacing, 290)), 236, 244, 232)
		}
	}
	var content bytes.Buffer
	if err := jpeg.Encode(&content, photo, nil); err != nil {
		return File{}, fmt.Errorf("encode photo of reading %s: %w", value, err)
	}
	return File{Name: "meter.jpg", Content: content.Bytes()}, nil
}

// buildPDF returns a one-page document. The lines are ASCII without parentheses or backslashes,
// because they are written unescaped in a built-in font.
func buildPDF(name string, lines ...string) *File {
	text := "BT /F1 14 Tf 22 TL 72 770 Td (" + strings.Join(lines, ") Tj T* (") + ") Tj ET"
	objects := []string{
		"<< /Type /Catalog /Pages 2 0 R >>",
		"<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
		"<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>",
		fmt.Sprintf("<< /Length %d >>\nstream\n%s\nendstream", len(text), text),
		"<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>",
	}
	content := []byte("%PDF-1.4\n")
	offsetTable := fmt.Appendf(nil, "xref\n0 %d\n0000000000 65535 f \n", len(objects)+1)
	for index, object := range objects {
		offsetTable = fmt.Appendf(offsetTable, "%010d 00000 n \n", len(content))
		content = fmt.Appendf(content, "%d 0 obj\n%s\nendobj\n", index+1, object)
	}
	content = fmt.Appendf(content, "%strailer\n<< /Size %d /Root 1 0 R >>\nstartxref\n%d\n%%%%EOF\n", offsetTable, len(objects)+1, len(content))
	return &File{Name: name, Content: content}
}
