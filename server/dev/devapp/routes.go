package devapp

import (
	"net/http"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"areesh/server/dev/fake"
	"areesh/server/internal/normalize"
	"areesh/server/internal/staff"
)

// addDevRoutes puts the /dev routes, and CORS for the browser preview, in front of handler.
func (a *App) addDevRoutes(handler http.Handler) http.Handler {
	devRouter := gin.New()
	devRouter.GET("/dev/sms", a.listSMSMessages)
	devRouter.GET("/dev/mail", a.listMailMessages)
	devRouter.GET("/dev/charges", a.listCharges)
	devRouter.GET("/dev/clock", a.getClock)
	devRouter.POST("/dev/clock", a.setClock)
	devRouter.POST("/dev/staff-token", a.createStaffToken)

	mux := http.NewServeMux()
	mux.Handle("/", handler)
	mux.Handle("/dev/", devRouter)
	mux.Handle(fake.ProcessorPath+"/", a.Processor)

	corsRouter := gin.New()
	corsRouter.Any("/*path", cors.New(cors.Config{
		AllowAllOrigins: true,
		AllowMethods:    []string{"GET", "POST", "PUT", "PATCH", "DELETE"},
		AllowHeaders:    []string{"Authorization", "Content-Type", "Accept-Language"},
		ExposeHeaders:   []string{"Date", "Retry-After"},
		MaxAge:          time.Hour,
	}), gin.WrapH(mux))
	return corsRouter
}

func (a *App) listSMSMessages(c *gin.Context) {
	phone, err := normalize.Phone(c.Query("phone"))
	if err != nil {
		respondWithError(c, http.StatusUnprocessableEntity, err)
		return
	}
	items := []gin.H{}
	for _, message := range a.SMS.ListMessages(phone) {
		items = append(items, gin.H{"text": message.Text})
	}
	c.JSON(http.StatusOK, gin.H{"items": items})
}

func (a *App) listMailMessages(c *gin.Context) {
	c.JSON(http.StatusOK, gin.H{"items": a.Mail.ListMessages()})
}

func (a *App) listCharges(c *gin.Context) {
	c.JSON(http.StatusOK, gin.H{"items": a.Processor.ListCharges()})
}

func (a *App) getClock(c *gin.Context) {
	c.JSON(http.StatusOK, gin.H{"now": a.Clock.Now().UTC()})
}

func (a *App) setClock(c *gin.Context) {
	var body struct {
		Now time.Time `json:"now" binding:"required"`
	}
	if err := c.ShouldBindJSON(&body); err != nil {
		respondWithError(c, http.StatusUnprocessableEntity, err)
		return
	}
	a.Clock.Advance(a.Clock.Until(body.Now))
	if err := a.RunJobs(c.Request.Context()); err != nil {
		respondWithError(c, http.StatusInternalServerError, err)
		return
	}
	a.getClock(c)
}

func (a *App) createStaffToken(c *gin.Context) {
	token, err := staff.CreateToken(c.Request.Context(), a.DB, "Developer")
	if err != nil {
		respondWithError(c, http.StatusInternalServerError, err)
		return
	}
	c.JSON(http.StatusOK, gin.H{"token": token})
}

func respondWithError(c *gin.Context, status int, err error) {
	c.JSON(status, gin.H{"message": err.Error()})
}
