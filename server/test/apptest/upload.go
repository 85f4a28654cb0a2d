package apptest

import (
	"bytes"
	"mime/multipart"
	"net/http"

	"github.com/stretchr/testify/require"

	"areesh/server/api"
)

// UploadMedia sends content to POST /media as a file named a.jpg.
func (c *Client) UploadMedia(content []byte) *Response {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	file, err := form.CreateFormFile("file", "a.jpg")
	require.NoError(c.app.tb, err)
	_, err = file.Write(content)
	require.NoError(c.app.tb, err)
	require.NoError(c.app.tb, form.Close())

	request := c.NewRequest(http.MethodPost, c.app.URL+api.BasePath+"/media", &body)
	request.Header.Set("Content-Type", form.FormDataContentType())
	return c.Send(request)
}
