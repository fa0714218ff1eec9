export { RouteDrawing as CourseMap } from './route-drawing'
